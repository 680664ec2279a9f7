import { createFakeAdapters, type FakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../../dev/fakes/fakeClock';
import { createAppProcess } from '../../../dev/simulation/appProcess';
import { startStandInServer, type StandInServer } from '../../../dev/stand-in-server/standInServer';
import type { SurveyRecord } from '../../src/models/survey/surveyRecord';
import { createSurveyStorage } from '../../src/stores/surveyStorage';

export const TEST_EMAIL = 'diver@example.org';

export interface TestServicesOptions {
  isSignedIn?: boolean;
  isOnline?: boolean;
  /** Stored on the phone only. */
  records?: SurveyRecord[];
  adapters?: FakeAdapters;
  /** Another phone's server, for a second phone of the same account. */
  server?: StandInServer;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

/** Starts the real services over fake adapters and the stand-in server, and runs the first sync. */
export async function startTestServices(options: TestServicesOptions = {}) {
  const { isSignedIn = true, isOnline = true, records = [] } = options;
  const server = options.server ?? (await startStandInServer());
  if (!options.server) cleanups.push(server.stopServer);
  const adapters = options.adapters ?? createFakeAdapters();
  adapters.connectivity.isConnected = isOnline;
  const clock = new FakeClock();
  const signIn = server.createSignIn(TEST_EMAIL);
  const ownerId = signIn.profile.id;
  await Promise.all(records.map(createSurveyStorage(adapters, ownerId).writeState));

  let appProcess = createAppProcess(adapters, server.url, clock);
  cleanups.push(() => appProcess.killProcess());
  const phone = {
    services: appProcess.services,
    adapters,
    server,
    clock,
    ownerId,
    /** Kills the process and starts a new one, which replaces `services`. */
    async restartApp() {
      await appProcess.killProcess();
      appProcess = createAppProcess(adapters, server.url, clock);
      phone.services = appProcess.services;
      await phone.services.startServices();
    },
  };
  await phone.services.startServices();
  if (isSignedIn) await phone.services.session.acceptSignIn(signIn);
  await phone.services.sync.requestSync();
  server.requests.length = 0;
  return phone;
}

export type TestServices = Awaited<ReturnType<typeof startTestServices>>;
