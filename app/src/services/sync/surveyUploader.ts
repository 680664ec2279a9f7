import { surveySchema } from '../../lib/api/responseSchemas';
import { createSemaphore } from '../../lib/semaphore';
import { isPendingRecord, type PendingRecord } from '../../models/survey/surveyRecord';
import { surveyRequestSchema } from '../../models/survey/surveyRequestSchema';
import { getRetryDelayMs } from '../../models/sync/backoff';
import { isTransientError } from '../../models/sync/syncError';
import { TRANSITIONS, type Transition } from '../../models/sync/transitions';
import type { SurveysState } from '../../stores/surveyStore';
import { getProgress } from '../../stores/syncStore';
import { classifySyncError, type SyncOutcome } from './classifySyncError';
import { createPhotoUploader } from './photoUploader';
import type { SyncContext } from './syncContext';

interface SurveyUploader {
  /** Resolves once no survey is Queued or no request can be sent. Failures go to the records. */
  uploadQueuedSurveys(): Promise<void>;
  abortUpload(id: string): void;
}

export function createSurveyUploader(context: SyncContext): SurveyUploader {
  const { api, clock, surveyStore, syncStore } = context;
  const { uploadMissingPhotos } = createPhotoUploader(context);
  const abortControllers = new Map<string, AbortController>();
  let finishedCount = 0;

  function getFailureTransition(record: PendingRecord, outcome: SyncOutcome): Transition {
    if (outcome.action === 'requeue') return TRANSITIONS.interruptUpload;
    if (outcome.action === 'remove') return TRANSITIONS.receiveTombstone;
    const delayMs = getRetryDelayMs(record.attemptCount + 1, outcome.retryAfterMs);
    const nextAttemptAt = isTransientError(outcome.error) ? clock.getTime() + delayMs : null;
    return TRANSITIONS.failUpload(outcome.error, nextAttemptAt);
  }

  async function sendSurvey(
    record: PendingRecord,
    signal: AbortSignal,
    onLastPhotoStarted: () => void,
  ): Promise<Transition> {
    const params = { path: { id: record.id } };
    try {
      const survey = await api.sendRequest(
        (client) => client.PUT('/surveys/{id}', { params, body: record.survey }),
        { signal, schema: surveySchema },
      );
      const photoOutcome = await uploadMissingPhotos(survey, signal, onLastPhotoStarted);
      if (photoOutcome) return getFailureTransition(record, photoOutcome);
      context.notifyServerChange();
      const submittedAt = survey.submittedAt ?? new Date(clock.getTime()).toISOString();
      return TRANSITIONS.completeUpload(surveyRequestSchema.parse(survey), submittedAt);
    } catch (error) {
      return getFailureTransition(record, classifySyncError(error));
    }
  }

  async function uploadSurvey(id: string, onLastPhotoStarted: () => void): Promise<void> {
    if (!context.canSendRequests()) return;
    const record = surveyStore.applyTransition(id, TRANSITIONS.startUpload);
    if (record.status !== 'uploading') return;

    const controller = new AbortController();
    abortControllers.set(id, controller);
    const transition = await sendSurvey(record, controller.signal, onLastPhotoStarted);
    abortControllers.delete(id);

    finishedCount += 1;
    surveyStore.applyTransition(id, transition);
  }

  function listQueuedIds(): string[] {
    const states = surveyStore.getRecordStates();
    return states.filter(({ status }) => status === 'queued').map(({ id }) => id);
  }

  /** Each PUT starts with the previous survey's last photo, so that the link is never idle. */
  async function uploadSurveys(ids: string[]): Promise<void> {
    const startPermits = createSemaphore(1);
    await Promise.all(
      ids.map(async (id) => {
        const startNextSurvey = await startPermits.acquirePermit();
        await uploadSurvey(id, startNextSurvey).finally(startNextSurvey);
      }),
    );
  }

  function publishProgress({ records }: SurveysState): void {
    const total = finishedCount + records.filter(isPendingRecord).length;
    syncStore.setState({ sendProgress: getProgress(finishedCount, total) });
  }

  return {
    abortUpload: (id) => abortControllers.get(id)?.abort(),

    async uploadQueuedSurveys() {
      finishedCount = 0;
      const unsubscribe = surveyStore.store.subscribe(publishProgress);
      try {
        while (context.canSendRequests() && listQueuedIds().length > 0) {
          await uploadSurveys(listQueuedIds());
        }
      } finally {
        unsubscribe();
        syncStore.setState({ sendProgress: null });
      }
    },
  };
}
