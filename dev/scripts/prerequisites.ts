import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { PYTHON_PATH } from './paths';

export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are not installed. Run: poetry install -P api");
  }
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop the program that \`lsof -i :${port}\` names.`);
  }
  await once(server.close(), 'close');
}
