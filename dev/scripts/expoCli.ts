import { spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { waitForSuccess } from './childProcesses';
import { LOCAL_DIRECTORY } from './paths';

// With these, the Expo CLI contacts no hosted service and opens no window.
const OFFLINE_VARIABLES = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(
  projectDirectory: string,
  commandArguments: string[],
  variables: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Writes production bundles that call apiUrl. */
export async function exportExpoProject(
  projectDirectory: string,
  apiUrl: string,
  commandArguments: string[],
): Promise<void> {
  // Metro caches modules under TMPDIR with apiUrl inlined, so each apiUrl gets its own cache.
  const cacheDirectory = path.join(LOCAL_DIRECTORY, 'metro', apiUrl.replace(/\W+/g, '-'));
  mkdirSync(cacheDirectory, { recursive: true });
  await waitForSuccess(
    spawnExpo(projectDirectory, ['export', ...commandArguments], {
      EXPO_PUBLIC_API_URL: apiUrl,
      TMPDIR: cacheDirectory,
    }),
  );
}
