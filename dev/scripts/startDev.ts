import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import qrCode from 'qrcode-terminal';
import { API_PORT, spawnApiServer } from './apiServer';
import { runScript, stopProcess, waitForExit, waitForServer } from './childProcesses';
import { spawnExpo } from './expoCli';
import { APP_DIRECTORY, DEV_DIRECTORY } from './paths';
import { requireFreePort, requireServerPackages } from './prerequisites';

const PHONE_BUNDLE_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const servers: ChildProcess[] = [];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? lanEntry?.address ?? 'localhost';
}

async function addServer(server: ChildProcess, readinessUrl: string): Promise<void> {
  servers.push(server);
  await waitForServer(server, readinessUrl);
}

async function startServers(lanAddress: string): Promise<void> {
  await addServer(
    spawnApiServer({ API_HOST: '0.0.0.0', PREVIEW_ORIGIN: PREVIEW_URL }),
    `http://127.0.0.1:${API_PORT}/health`,
  );
  // Loading a Metro config empties NativeWind's cache of native styles, so the phone's starts last.
  await addServer(
    spawnExpo(DEV_DIRECTORY, ['start', '--web', `--port=${PREVIEW_PORT}`], {
      EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`,
    }),
    `${PREVIEW_URL}/status`,
  );
  await addServer(
    spawnExpo(APP_DIRECTORY, ['start', `--port=${PHONE_BUNDLE_PORT}`], {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    }),
    `http://localhost:${PHONE_BUNDLE_PORT}/status`,
  );
}

async function stopServers(): Promise<void> {
  await Promise.all(servers.map((server) => stopProcess(server)));
}

function printAddresses(lanAddress: string): void {
  const phoneUrl = `exp://${lanAddress}:${PHONE_BUNDLE_PORT}`;
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Clearfathom is running. Ctrl-C stops it.

  Phone            ${phoneUrl} (scan the code to open it in Expo Go)
  Browser preview  ${PREVIEW_URL}
  API              http://${lanAddress}:${API_PORT}
  Test login       diver@example.org (its code is printed here)
`);
}

runScript(async () => {
  requireServerPackages();
  await Promise.all([API_PORT, PHONE_BUNDLE_PORT, PREVIEW_PORT].map(requireFreePort));
  process.on('SIGINT', stopServers);
  process.on('SIGTERM', stopServers);

  const lanAddress = findLanAddress();
  try {
    await startServers(lanAddress);
    printAddresses(lanAddress);
    await Promise.race(servers.map(waitForExit));
  } finally {
    await stopServers();
  }
});
