import { API_PORT, spawnApiServer } from './apiServer';
import { runScript, waitForExit } from './childProcesses';
import { requireFreePort, requireServerPackages } from './prerequisites';

runScript(async () => {
  requireServerPackages();
  await requireFreePort(API_PORT);

  const apiServer = spawnApiServer({}, process.argv.slice(2));
  process.on('SIGINT', () => apiServer.kill());
  process.on('SIGTERM', () => apiServer.kill());
  await waitForExit(apiServer);
  process.exitCode = apiServer.exitCode ?? 0;
});
