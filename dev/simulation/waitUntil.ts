import { setTimeout } from 'node:timers/promises';

const MAX_POLL_COUNT = 60_000;

export async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await setTimeout(1);
    if (isSatisfied()) return;
  }
  throw new Error(`The condition was false after ${MAX_POLL_COUNT} polls: ${isSatisfied}`);
}
