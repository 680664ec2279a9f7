import type { CancelTimer, Clock } from '../clock';
import { ApiError } from './apiError';

interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  signals: readonly (AbortSignal | undefined)[];
}

/** Runs a request, including the reading of its body. Every rejection is an ApiError. */
export async function runWithTimeout<Value>(
  runRequest: (signal: AbortSignal, restartTimeout: () => void) => Promise<Value>,
  { clock, timeoutMs, signals }: TimeoutOptions,
): Promise<Value> {
  if (signals.some((signal) => signal?.aborted)) throw new ApiError('aborted');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let cancelTimer: CancelTimer | null = clock.startTimer(abortRequest, timeoutMs);

  function restartTimeout(): void {
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = clock.startTimer(abortRequest, timeoutMs);
  }

  signals.forEach((signal) => signal?.addEventListener('abort', abortRequest));
  try {
    return await new Promise<Value>((resolve, reject) => {
      // The sync loop must continue even if a native request ignores its cancellation.
      controller.signal.addEventListener('abort', reject);
      runRequest(controller.signal, restartTimeout).then(resolve, reject);
    });
  } catch (error) {
    // expo/fetch throws the same error for a network failure and an abort.
    if (signals.some((signal) => signal?.aborted)) throw new ApiError('aborted');
    if (controller.signal.aborted) throw new ApiError('timeout');
    throw error instanceof ApiError ? error : new ApiError('network');
  } finally {
    cancelTimer();
    cancelTimer = null;
    signals.forEach((signal) => signal?.removeEventListener('abort', abortRequest));
  }
}
