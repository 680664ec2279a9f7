import { applyDraftUpdate, type DraftStore, type DraftUpdate } from '../stores/draftStore';
import type { Unsubscribe } from '../types/adapters/system';
import type { SurveyService } from './surveyService';

/** Lets work that outlives a screen, such as a photo import, reach the current copy of a draft. */
export interface DraftService {
  /** Routes the draft's updates through an open wizard's store, until it is unregistered. */
  registerStore(draftStore: DraftStore): Unsubscribe;
  /** Returns false when the survey is no longer a Draft. */
  updateDraft(id: string, getChanges: DraftUpdate): boolean;
  addPendingTask(id: string, task: Promise<unknown>): void;
  /** Also waits for tasks that are added meanwhile. Resolves to false if one of them rejects. */
  waitForPendingTasks(id: string): Promise<boolean>;
}

export function createDraftService(surveys: SurveyService): DraftService {
  const openStores = new Map<string, DraftStore>();
  // Settled tasks stay listed until none of the draft's is pending, so no rejection is missed.
  const taskBatches = new Map<string, Promise<unknown>[]>();

  async function waitForPendingTasks(id: string): Promise<boolean> {
    const tasks = taskBatches.get(id) ?? [];
    let results: PromiseSettledResult<unknown>[] = [];
    while (results.length < tasks.length) {
      results = await Promise.allSettled(tasks);
    }
    if (taskBatches.get(id) === tasks) taskBatches.delete(id);
    return results.every(({ status }) => status === 'fulfilled');
  }

  return {
    waitForPendingTasks,

    registerStore(draftStore) {
      const { id } = draftStore.getDraft();
      openStores.set(id, draftStore);
      return () => {
        if (openStores.get(id) === draftStore) openStores.delete(id);
        void surveys.flushDraft(id);
      };
    },

    updateDraft(id, getChanges) {
      const record = surveys.getRecord(id);
      const openStore = openStores.get(id);
      if (record && record.status !== 'draft') return false;

      if (openStore) {
        openStore.updateDraft(getChanges);
        return true;
      }

      if (!record) return false;
      surveys.saveDraft(applyDraftUpdate(record.draft, getChanges));
      void surveys.flushDraft(id);
      return true;
    },

    addPendingTask(id, task) {
      const tasks = taskBatches.get(id) ?? [];
      tasks.push(task);
      taskBatches.set(id, tasks);
      void waitForPendingTasks(id);
    },
  };
}
