import type { ChildProcess } from 'node:child_process';
import { getDatabaseUrl, spawnApiServer } from '../scripts/apiServer';
import { stopProcess, waitForServer } from '../scripts/childProcesses';

interface DjangoServer {
  url: string;
  /** Ends the process with SIGKILL, and resolves when a new one serves the same database. */
  restartServer(): Promise<void>;
  stopServer(): Promise<void>;
}

/** Starts the real API on a reset database. */
export async function startDjangoServer(databaseName: string, port: number): Promise<DjangoServer> {
  const url = `http://127.0.0.1:${port}`;
  const variables = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    API_HOST: '127.0.0.1',
    API_PORT: String(port),
    REDIS_URL: '',
  };

  async function startProcess(commandArguments: string[]): Promise<ChildProcess> {
    const child = spawnApiServer(variables, commandArguments);
    await waitForServer(child, `${url}/health`);
    return child;
  }

  let serverProcess = await startProcess(['--reset']);
  const stopServer = (): Promise<void> => stopProcess(serverProcess, 'SIGKILL');
  return {
    url,
    stopServer,
    async restartServer() {
      await stopServer();
      serverProcess = await startProcess([]);
    },
  };
}
