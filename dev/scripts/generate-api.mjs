// Writes server/openapi.json from the Rust code and common/schema.d.ts from that file.
// With --check, writes nothing and fails when either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { resolveRepositoryPath } from '../support/paths.mjs';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openapiJson = execFileSync('cargo', ['run', '--quiet', '--locked', '--', 'print-openapi'], {
  cwd: resolveRepositoryPath('server'),
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
const schemaAst = await openapiTypescript(openapiJson, { rootTypes: true, rootTypesNoSchemaPrefix: true });
const contentByPath = {
  'server/openapi.json': openapiJson,
  'common/schema.d.ts': COMMENT_HEADER + astToString(schemaAst),
};

for (const [path, content] of Object.entries(contentByPath)) {
  const absolutePath = resolveRepositoryPath(path);
  if (!options.check) {
    writeFileSync(absolutePath, content);
  } else if (readFileSync(absolutePath, 'utf8') !== content) {
    console.error(`${path} is stale. Run "npm run generate:api" and commit the result.`);
    process.exitCode = 1;
  }
}
