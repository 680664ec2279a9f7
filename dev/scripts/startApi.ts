import { spawnApiServer } from './apiServer';
import { runScript, waitForExit } from './childProcesses';
import { requireFreePort, requireServerPackages } from './prerequisites';

runScript(async () => {
  requireServerPackages();
  await requireFreePort(Number(process.env.API_PORT ?? 8000));

  const apiServer = spawnApiServer({}, process.argv.slice(2));
  process.on('SIGINT', () => apiServer.kill());
  process.on('SIGTERM', () => apiServer.kill());
  await waitForExit(apiServer);
  process.exitCode = apiServer.exitCode ?? 0;
});
