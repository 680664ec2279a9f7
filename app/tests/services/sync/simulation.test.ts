import { runSimulation } from '../../../../dev/simulation/runSimulation';
import { startStandInServer } from '../../../../dev/stand-in-server/standInServer';

const STEP_COUNT = 200;

// runSimulation throws when the server or a phone differs from the model.
it.each([1, 2, 3, 4])('loses, duplicates and resurrects no survey with seed %i', async (seed) => {
  const server = await startStandInServer();

  const result = await runSimulation(server, seed, STEP_COUNT).finally(server.stopServer);

  expect(result.submittedCount).toBeGreaterThan(0);
  expect(result.requestFaults.length).toBeGreaterThan(0);
});
