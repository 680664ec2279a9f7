import type { Draft } from '../models/draft/draft';
import {
  isSurveyRecord,
  type SurveyFields,
  type SurveyRecord,
} from '../models/survey/surveyRecord';
import { TRANSITIONS } from '../models/sync/transitions';
import { requireScope, type ScopeStore } from './ownerScope';

export interface SurveyService {
  /** Unlike the hooks, includes a draft's edits since the last flushDraft. */
  getRecord(id: string): SurveyRecord | undefined;
  /** Stores the draft in the background. A rejected write sets hasWriteError. */
  saveDraft(draft: Draft): void;
  /** Shows the draft's edits to the hooks, and waits for pending writes. Never rejects. */
  flushDraft(id: string): Promise<void>;
  /** Resolves once the survey is stored as Queued, or rejects with a StorageError. */
  submitSurvey(draft: Draft, fields: SurveyFields): Promise<void>;
  editSurvey(id: string): Promise<void>;
  retrySurvey(id: string): Promise<void>;
  /** Resolves once the deletion is stored, or rejects with a StorageError. */
  deleteSurvey(id: string): Promise<void>;
}

export function createSurveyService(scopeStore: ScopeStore): SurveyService {
  function getRecord(id: string): SurveyRecord | undefined {
    const state = scopeStore.getState().scope?.surveyStore.getRecordState(id);
    return state && isSurveyRecord(state) ? state : undefined;
  }

  return {
    getRecord,

    saveDraft(draft) {
      const { scope } = scopeStore.getState();
      scope?.surveyStore.applyTransition(draft.id, TRANSITIONS.saveDraft(draft));
    },

    async flushDraft(id) {
      const { scope } = scopeStore.getState();
      if (getRecord(id)?.status === 'draft') scope?.surveyStore.publishRecords();
      await scope?.surveyStore.flushWrites();
    },

    async submitSurvey(draft, fields) {
      const { surveyStore, syncLoop } = requireScope(scopeStore);
      await surveyStore.commitTransitions({ [draft.id]: TRANSITIONS.submitDraft(draft, fields) });
      void syncLoop.requestSync();
    },

    async editSurvey(id) {
      requireScope(scopeStore).surveyStore.applyTransition(id, TRANSITIONS.editSurvey);
    },

    async retrySurvey(id) {
      const { surveyStore, syncLoop } = requireScope(scopeStore);
      surveyStore.applyTransition(id, TRANSITIONS.retryUpload);
      await syncLoop.requestSync();
    },

    async deleteSurvey(id) {
      const { surveyStore, syncLoop } = requireScope(scopeStore);
      await surveyStore.commitTransitions({ [id]: TRANSITIONS.deleteSurvey });
      syncLoop.abortUpload(id);
      if (surveyStore.getRecordState(id).status === 'deleted') void syncLoop.requestSync();
    },
  };
}
