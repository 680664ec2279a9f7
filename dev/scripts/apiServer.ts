import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { API_DIRECTORY, DEV_DIRECTORY, PYTHON_PATH } from './paths';

export const API_PORT = Number(process.env.API_PORT ?? 8000);

/** DATABASE_URL, or the local server, with its database replaced by databaseName. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Starts the dev API. dev/server/devserver documents its variables and arguments. */
export function spawnApiServer(
  variables: Record<string, string>,
  commandArguments: string[] = [],
): ChildProcess {
  const pythonPath = [path.join(DEV_DIRECTORY, 'server'), API_DIRECTORY].join(path.delimiter);
  return spawn(PYTHON_PATH, ['-u', '-m', 'devserver', ...commandArguments], {
    env: { ...process.env, ...variables, PYTHONPATH: pythonPath },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
