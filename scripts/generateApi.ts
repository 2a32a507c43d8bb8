/** Writes server/openapi.json, then the app's API types and limits from it. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypescript, { astToString, type OpenAPI3 } from 'openapi-typescript';

import { PYTHON_EXECUTABLE, REPOSITORY_ROOT, SERVER_DIRECTORY } from './paths';

type OpenApiDocument = OpenAPI3 & { info: { 'x-limits': Record<string, unknown> } };

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

function writeGeneratedFile(relativePath: string, source: string): void {
  const filePath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, HEADER + source);
}

function formatLimits(document: OpenApiDocument): string {
  return Object.entries(document.info['x-limits'])
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};\n`)
    .join('');
}

async function generateApi(): Promise<void> {
  execFileSync(PYTHON_EXECUTABLE, ['-m', 'dev.write_openapi'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  const document: OpenApiDocument = JSON.parse(
    readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
  );

  // Without `defaultNonNullable: false`, a request field with a default would be required.
  const types = await openapiTypescript(document, { defaultNonNullable: false });
  writeGeneratedFile('src/types/api.generated.ts', astToString(types));
  writeGeneratedFile('src/constants/limits.generated.ts', formatLimits(document));
}

void generateApi();
