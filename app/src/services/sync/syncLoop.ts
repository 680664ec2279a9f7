import type { CancelTimer } from '../../lib/clock';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '../../models/sync/backoff';
import { TRANSITIONS } from '../../models/sync/transitions';
import { createChangePuller } from './changePuller';
import { classifySyncError, type SyncFailure } from './classifySyncError';
import { sendProfileChanges } from './profileSync';
import { sendDeletion } from './sendDeletion';
import { createSurveyUploader } from './surveyUploader';
import type { SyncContext } from './syncContext';

const MIN_TIMER_DELAY_MS = 1000;

export interface SyncLoop {
  /** Resolves after a run that started after this call. Never rejects. */
  requestSync(options?: { skipBackoff: boolean }): Promise<void>;
  abortUpload(id: string): void;
  /** Call after aborting the connection. Resolves when the active run has ended. */
  stopLoop(): Promise<void>;
}

export function createSyncLoop(context: SyncContext, onRunEnd: () => void): SyncLoop {
  const { clock, surveyStore, surveyLoader, syncStore, canSendRequests } = context;
  const { uploadQueuedSurveys, abortUpload } = createSurveyUploader(context);
  const { pullChanges, isRestored } = createChangePuller(context);
  let activeLoop: Promise<void> | null = null;
  let nextRun: { skipBackoff: boolean } | null = null;
  let failedRunCount = 0;
  let cancelTimer: CancelTimer | null = null;

  function getScheduledRetries(): { id: string; nextAttemptAt: number }[] {
    return surveyStore
      .getRecordStates()
      .filter((state) => state.status === 'failed')
      .flatMap(({ id, nextAttemptAt }) => (nextAttemptAt === null ? [] : { id, nextAttemptAt }));
  }

  function queueDueSurveys(skipBackoff: boolean): void {
    for (const { id, nextAttemptAt } of getScheduledRetries()) {
      if (skipBackoff || nextAttemptAt <= clock.getTime()) {
        surveyStore.applyTransition(id, TRANSITIONS.retryUpload);
      }
    }
  }

  /** Resolves to the errors of the steps. A failed step never stops the following ones. */
  async function runSteps(skipBackoff: boolean): Promise<unknown[]> {
    const errors: unknown[] = [];
    const addError = (error: unknown): void => void errors.push(error);

    syncStore.setState({ isRestoring: canSendRequests() && !(await isRestored()) });
    await surveyLoader.loadSurveys().catch(addError);
    if (canSendRequests()) queueDueSurveys(skipBackoff);

    const tombstones = surveyStore.getRecordStates().filter(({ status }) => status === 'deleted');
    const steps = [
      ...tombstones.map((tombstone) => () => sendDeletion(context, tombstone.id)),
      uploadQueuedSurveys,
      () => sendProfileChanges(context),
      pullChanges,
    ];
    for (const runStep of steps) {
      if (canSendRequests()) await runStep().catch(addError);
    }

    await surveyLoader.saveNewestIds();
    return errors;
  }

  function scheduleNextRun(failure: SyncFailure | undefined): void {
    const delays = getScheduledRetries().map((retry) => retry.nextAttemptAt - clock.getTime());
    if (failure) delays.push(getRetryDelayMs(failedRunCount, failure.retryAfterMs));

    // Reconnection and sign-in request a run themselves.
    if (delays.length === 0 || !canSendRequests()) return;

    const delayMs = Math.max(MIN_TIMER_DELAY_MS, Math.min(MAX_RETRY_DELAY_MS, ...delays));
    cancelTimer = clock.startTimer(() => void requestSync(), delayMs);
  }

  async function runLoop(): Promise<void> {
    cancelTimer?.();
    let failure: SyncFailure | undefined;
    while (nextRun) {
      const { skipBackoff } = nextRun;
      nextRun = null;
      const errors = await runSteps(skipBackoff).catch((error: unknown) => [error]);
      failure = errors
        .map((error) => classifySyncError(error))
        .find((outcome) => outcome.action === 'fail');
      failedRunCount = failure ? failedRunCount + 1 : 0;
      onRunEnd();
    }

    activeLoop = null;
    scheduleNextRun(failure);
    const lastRunError = failure?.error ?? null;
    syncStore.setState({ isSyncing: false, isRestoring: false, lastRunError });
  }

  function requestSync({ skipBackoff } = { skipBackoff: false }): Promise<void> {
    if (!nextRun?.skipBackoff) nextRun = { skipBackoff };
    // The run starts in a microtask, so that requests made in the same tick share it.
    activeLoop ??= Promise.resolve().then(runLoop);
    if (canSendRequests()) syncStore.setState({ isSyncing: true });
    return activeLoop;
  }

  async function stopLoop(): Promise<void> {
    cancelTimer?.();
    await activeLoop;
  }

  return { requestSync, abortUpload, stopLoop };
}
