// Runs the model-based simulation against Django and PostgreSQL.
// Usage: npm run soak -- [--faults 10000] [--seed 1]
import { parseArgs } from 'node:util';
import { runScript } from '../scripts/childProcesses';
import { startDjangoServer } from './djangoServer';
import { runSimulation, type SimulationResult } from './runSimulation';

// Seeds run in parallel, each on an API process and a database that no other seed is using.
const API_PORTS = [8131, 8132, 8133, 8134];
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
  const results: SimulationResult[] = [];
  const failedSeeds: number[] = [];
  let nextSeed = Number(values.seed);
  let faultCount = 0;

  async function runSeeds(port: number): Promise<void> {
    const server = await startDjangoServer(`clearfathom_soak_${port}_e2e`, port);
    while (faultCount < Number(values.faults) && failedSeeds.length === 0) {
      const seed = nextSeed++;
      try {
        const result = await runSimulation(server, seed, STEPS_PER_SEED);
        results.push(result);
        faultCount += result.requestFaults.length + result.otherFaults.length;
        console.log(`Seed ${seed} passed; ${faultCount} faults so far`);
      } catch (error) {
        failedSeeds.push(seed);
        console.error(`Seed ${seed} failed`, error);
      }
    }
    await server.stopServer();
  }

  await Promise.all(API_PORTS.map(runSeeds));
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
  printSummary(results);
});
