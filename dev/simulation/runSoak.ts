// Runs the model-based simulation against Django and PostgreSQL, one seed after another.
// Usage: npm run soak -- [--faults 10000] [--seed 1]
import { parseArgs } from 'node:util';
import { runScript } from '../scripts/childProcesses';
import { startDjangoServer } from './djangoServer';
import { runSimulation, type SimulationResult } from './runSimulation';

const DATABASE_NAME = 'clearfathom_soak_e2e';
const API_PORT = 8131;
const STEPS_PER_SEED = 400;

function printSummary(results: SimulationResult[]): void {
  const counts: Record<string, number> = {};
  const addCount = (name: string, count: number): void => {
    counts[name] = (counts[name] ?? 0) + count;
  };
  for (const { submittedCount, deletedCount, requestFaults, otherFaults } of results) {
    addCount('surveys submitted', submittedCount);
    addCount('surveys deleted', deletedCount);
    addCount('request faults', requestFaults.length);
    addCount('other faults', otherFaults.length);
    for (const faultName of [...requestFaults, ...otherFaults]) addCount(faultName, 1);
  }
  console.table(counts);
  console.log(`${results.length} seeds: no survey was lost, duplicated or resurrected.`);
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      faults: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const server = await startDjangoServer(DATABASE_NAME, API_PORT);
  const results: SimulationResult[] = [];
  let requestFaultCount = 0;
  try {
    for (let seed = Number(values.seed); requestFaultCount < Number(values.faults); seed += 1) {
      console.log(`Seed ${seed}, after ${requestFaultCount} request faults`);
      const result = await runSimulation(server, seed, STEPS_PER_SEED);
      results.push(result);
      requestFaultCount += result.requestFaults.length;
    }
  } finally {
    await server.stopServer();
  }
  printSummary(results);
});
