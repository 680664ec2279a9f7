// Writes api/openapi.yaml and app/src/generated from the server's code.
// With --check, writes nothing and exits with 1 if a committed copy is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import ts from 'typescript';
import { runScript } from './childProcesses';
import { ROOT_DIRECTORY } from './paths';

const GENERATED_DIRECTORY = 'app/src/generated';
const TYPES_HEADER = '// Generated from api/openapi.yaml by `npm run generate`. Do not edit.\n\n';

function runPython(pythonArguments: string[]): string {
  return execFileSync('poetry', ['-C', 'api', 'run', 'python', ...pythonArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'devserver.settings',
      PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev/server'),
      PYTHONUTF8: '1',
    },
  });
}

async function generateApiTypes(openApiDocument: string): Promise<string> {
  const nodes = await openapiTypeScript(openApiDocument, {
    enumValues: true,
    transform: (schema) =>
      schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  });
  return TYPES_HEADER + astToString(nodes);
}

async function generateContentsByPath(): Promise<Map<string, string>> {
  const openApiDocument = runPython(['manage.py', 'spectacular', '--validate', '--fail-on-warn']);
  const sharedData: Record<string, unknown> = JSON.parse(
    runPython(['-m', 'devserver.shared_data']),
  );
  const contentsByPath = new Map([
    ['api/openapi.yaml', openApiDocument],
    [`${GENERATED_DIRECTORY}/apiSchema.ts`, await generateApiTypes(openApiDocument)],
  ]);
  for (const [fileName, data] of Object.entries(sharedData)) {
    contentsByPath.set(`${GENERATED_DIRECTORY}/${fileName}`, `${JSON.stringify(data, null, 2)}\n`);
  }
  return contentsByPath;
}

runScript(async () => {
  for (const [relativePath, content] of await generateContentsByPath()) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) continue;

    if (process.argv.includes('--check')) {
      console.error(`${relativePath} is stale. Run \`npm run generate\`.`);
      process.exitCode = 1;
    } else {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      console.log(`Wrote ${relativePath}`);
    }
  }
});
