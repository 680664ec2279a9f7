import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 180_000;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    await once(child, 'exit');
  }
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new Error(
      `${child.spawnargs.join(' ')} exited with ${child.exitCode ?? child.signalCode}`,
    );
  }
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  child.kill(signal);
  await waitForExit(child);
}

/** Resolves once url answers 200. Rejects when child, which serves it, exits first. */
export async function waitForServer(child: ChildProcess, url: string): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!hasExited(child) && !timeoutSignal.aborted) {
    const response = await fetch(url, { signal: timeoutSignal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server for ${url} did not start`);
}

/** Runs a script's main function. A failure prints its message and sets the exit code. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
