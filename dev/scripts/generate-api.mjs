// Writes server/openapi.json from the Rust code and common/schema.d.ts from that file.
// With --check, writes nothing and fails when either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const repositoryUrl = new URL('../../', import.meta.url);
const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openapiJson = execFileSync('cargo', ['run', '--quiet', '--locked', '--', 'print-openapi'], {
  cwd: new URL('server', repositoryUrl),
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
const schemaAst = await openapiTypescript(openapiJson, { rootTypes: true, rootTypesNoSchemaPrefix: true });
const contentByPath = {
  'server/openapi.json': openapiJson,
  'common/schema.d.ts': COMMENT_HEADER + astToString(schemaAst),
};

for (const [path, content] of Object.entries(contentByPath)) {
  const fileUrl = new URL(path, repositoryUrl);
  if (!options.check) {
    writeFileSync(fileUrl, content);
  } else if (readFileSync(fileUrl, 'utf8') !== content) {
    console.error(`${path} is stale. Run "npm run generate:api" and commit the result.`);
    process.exitCode = 1;
  }
}
