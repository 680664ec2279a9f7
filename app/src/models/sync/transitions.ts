import type { SurveyRequest } from '../../types/api';
import type { Draft } from '../draft/draft';
import type { RecordState, SurveyFields } from '../survey/surveyRecord';
import type { SyncError } from './syncError';

/** Returns the next state, or the same object when the current status does not allow the event. */
export type Transition = (state: RecordState) => RecordState;

function createTransition<Status extends RecordState['status']>(
  allowedStatuses: readonly Status[],
  getNextState: (state: RecordState & { status: Status }) => RecordState,
): Transition {
  const isAllowed = (state: RecordState): state is RecordState & { status: Status } =>
    allowedStatuses.some((status) => status === state.status);
  return (state) => (isAllowed(state) ? getNextState(state) : state);
}

function getLastRevision(state: RecordState): number {
  return state.status === 'draft' ? state.revision : 0;
}

/** Every change of a survey's state: the event, the statuses that allow it, and the result. */
export const TRANSITIONS = {
  saveDraft: (draft: Draft): Transition =>
    createTransition(['absent', 'draft'], (state) => ({
      status: 'draft',
      id: state.id,
      draft,
      revision: getLastRevision(state),
    })),

  submitDraft: (draft: Draft, fields: SurveyFields): Transition =>
    createTransition(['absent', 'draft'], (state) => ({
      status: 'queued',
      id: state.id,
      draft,
      survey: { ...fields, revision: getLastRevision(state) + 1 },
      attemptCount: 0,
    })),

  startUpload: createTransition(['queued'], (record) => ({ ...record, status: 'uploading' })),

  interruptUpload: createTransition(['uploading'], (record) => ({ ...record, status: 'queued' })),

  completeUpload: (survey: SurveyRequest, submittedAt: string): Transition =>
    createTransition(['uploading'], ({ id }) => ({ status: 'submitted', id, survey, submittedAt })),

  failUpload: (lastError: SyncError, nextAttemptAt: number | null): Transition =>
    createTransition(['uploading'], (record) => ({
      ...record,
      status: 'failed',
      attemptCount: record.attemptCount + 1,
      lastError,
      nextAttemptAt,
    })),

  retryUpload: createTransition(['failed'], ({ id, draft, survey, attemptCount }) => ({
    status: 'queued',
    id,
    draft,
    survey,
    attemptCount,
  })),

  editSurvey: createTransition(['failed'], ({ id, draft, survey }) => ({
    status: 'draft',
    id,
    draft,
    revision: survey.revision,
  })),

  // The server may hold any survey that was ever queued, even if no response said so.
  deleteSurvey: createTransition(
    ['draft', 'queued', 'uploading', 'failed', 'submitted'],
    (record) =>
      record.status === 'draft' && record.revision === 0
        ? { status: 'absent', id: record.id }
        : { status: 'deleted', id: record.id },
  ),

  // A pulled survey replaces neither unsent work nor a pending deletion.
  receiveSurvey: (survey: SurveyRequest, submittedAt: string): Transition =>
    createTransition(['absent', 'submitted', 'unreadable'], ({ id }) => ({
      status: 'submitted',
      id,
      survey,
      submittedAt,
    })),

  receiveUnreadableSurvey: (survey: SurveyRequest, submittedAt: string): Transition =>
    createTransition(['absent', 'submitted', 'unreadable'], ({ id }) => ({
      status: 'unreadable',
      id,
      pulledRecord: { status: 'submitted', id, survey, submittedAt },
    })),

  receiveTombstone: createTransition(
    ['draft', 'queued', 'uploading', 'failed', 'submitted', 'deleted', 'unreadable'],
    ({ id }) => ({ status: 'absent', id }),
  ),
};
