// Fails if the source map of a phone bundle from `npm run build` lists development or browser code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolveRepositoryPath } from '../support/paths.mjs';

const PLATFORMS = ['ios', 'android'];
// Metro writes source paths from the workspace root.
const APP_SOURCE = '/mobile/App.jsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|mobile\/test)\/|\/node_modules\/(react-native-web|react-dom)\//;

function listSources(platform) {
  const directory = resolveRepositoryPath(`mobile/dist/_expo/static/js/${platform}`);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  // Without this check, a change in the form of the paths would let every bundle pass.
  if (!sources.includes(APP_SOURCE))
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);
  console.log(`The ${platform} bundle has no development code among its ${sources.length} sources.`);
}
