import assert from 'node:assert';
import { createDirectClient, signInByEmail } from './apiCalls';
import { checkConvergence, listExpectedSurveys, sumExpectedTotals } from './checkConvergence';
import * as faults from './faultCommands';
import type { Command, Model, Simulation, SimulationServer } from './model';
import { createRandom } from './random';
import { SimulatedPhone } from './simulatedPhone';
import * as user from './userCommands';
import { waitUntil } from './waitUntil';

const COMMAND_WEIGHTS: [Command, number][] = [
  [user.submitSurvey, 20],
  [user.editSurvey, 12],
  [user.retrySurvey, 6],
  [user.deleteSurvey, 10],
  [user.refreshSurveys, 10],
  [user.signInAgain, 4],
  [faults.addRequestFault, 45],
  [faults.advanceTime, 16],
  [faults.releaseHeldRequests, 5],
  [faults.changeConnectivity, 8],
  [faults.changeFreeSpace, 6],
  [faults.killApp, 5],
  [faults.killAppDuringUpload, 4],
  [faults.failDeletionAfterUpload, 4],
  [faults.deleteDatabase, 1],
  [faults.revokeSession, 1],
  [faults.killApi, 1],
];
const COMMANDS = COMMAND_WEIGHTS.flatMap(([command, weight]) =>
  Array<Command>(weight).fill(command),
);

export interface SimulationResult {
  requestFaults: string[];
  otherFaults: string[];
  submittedCount: number;
  deletedCount: number;
}

function checkVisibleRecords(phone: SimulatedPhone, model: Model): void {
  for (const { id, status } of phone.records) {
    const ownerId = model.submittedSurveys.get(id)?.ownerId ?? phone.scope.ownerId;
    assert(ownerId === phone.scope.ownerId, `Survey ${id} is shown to another account`);
    assert(model.deletions.get(id) !== phone, `Survey ${id} is shown after its deletion`);
    assert(status !== 'uploading' || phone.isSyncing, `Survey ${id} is Uploading with no run`);
  }
}

async function runStep(simulation: Simulation): Promise<void> {
  const { phones, random, model } = simulation;
  const phone = random.pickItem(phones);
  try {
    await random.pickItem(COMMANDS)?.(phone, simulation);
  } catch (error) {
    // A full phone refuses Submit and Delete, and the model then records neither.
    if (!phone.adapters.fileStore.isFull) throw error;
  }

  await phone.waitUntilLoaded();
  checkVisibleRecords(phone, model);

  // The sync advances by a few requests only, so that the next command interrupts it.
  const requestCount = phone.proxy.requests.length + random.getInteger(6);
  await waitUntil(() => phone.isIdleOrBlocked || phone.proxy.requests.length >= requestCount);
}

/**
 * Runs stepCount random commands on two phones, and throws if a survey was lost, duplicated or
 * resurrected. The seed fixes the random numbers; the timing of real sockets still varies.
 */
export async function runSimulation(
  server: SimulationServer,
  seed: number,
  stepCount: number,
): Promise<SimulationResult> {
  const email = `diver-${seed}@example.org`;
  const api = createDirectClient(server.url, (await signInByEmail(server.url, email)).accessToken);
  const startPhone = async (): Promise<SimulatedPhone> =>
    SimulatedPhone.startPhone(server.url, await signInByEmail(server.url, email));
  const simulation: Simulation = {
    server,
    emails: [email, `buddy-${seed}@example.org`],
    phones: [await startPhone(), await startPhone()],
    model: { submittedSurveys: new Map(), deletions: new Map() },
    random: createRandom(seed),
    otherFaults: [],
  };
  const { phones, model, otherFaults } = simulation;

  try {
    const { globalTotals: initial } = await api.sendRequest((client) => client.GET('/impact'));
    for (let step = 0; step < stepCount; step += 1) await runStep(simulation);

    await checkConvergence(simulation);
    const { globalTotals: final } = await api.sendRequest((client) => client.GET('/impact'));
    assert.deepEqual(
      [final.surveys - initial.surveys, final.items - initial.items],
      sumExpectedTotals(listExpectedSurveys(model)),
    );
  } finally {
    await Promise.all(phones.map((phone) => phone.stopPhone()));
  }

  return {
    requestFaults: phones.flatMap((phone) => phone.proxy.injectedFaults),
    otherFaults,
    submittedCount: model.submittedSurveys.size,
    deletedCount: model.deletions.size,
  };
}
