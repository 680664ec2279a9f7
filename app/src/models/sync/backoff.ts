const FIRST_RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
export const MAX_RETRY_DELAY_MS = 3_600_000;

/** attemptCount is the number of failed attempts so far, starting at 1. */
export function getRetryDelayMs(attemptCount: number, retryAfterMs: number | null): number {
  return retryAfterMs ?? FIRST_RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}
