import { z } from 'zod';
import { isSubmittedRecord, type RecordState } from '../models/survey/surveyRecord';
import { TRANSITIONS } from '../models/sync/transitions';
import type { KeyValueStore } from '../types/adapters/storage';
import { createStoredValue } from './storedValue';
import type { SurveyStorage } from './surveyStorage';
import type { SurveyStore } from './surveyStore';

const NEWEST_SURVEY_COUNT = 30;
const READ_BATCH_SIZE = 100;

export interface SurveyLoader {
  /** Reads storage into the store, unless it is fully loaded already. */
  loadSurveys(): Promise<void>;
  /** Stores which surveys the next start reads first. Never rejects. */
  saveNewestIds(): Promise<void>;
}

interface SurveyLoaderOptions {
  keyValueStore: KeyValueStore;
  ownerId: string;
  storage: SurveyStorage;
  surveyStore: SurveyStore;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Publishes the top of the list before it reads the rest, so start-up time does not grow. */
export function createSurveyLoader(options: SurveyLoaderOptions): SurveyLoader {
  const { keyValueStore, ownerId, storage, surveyStore } = options;
  const storedNewestIds = createStoredValue(keyValueStore, {
    name: 'newestSurveyIds',
    ownerId,
    schemaVersion: 1,
    schema: z.array(z.string()),
  });
  let newestIds: string[] = [];

  function addRecords(records: RecordState[]): void {
    // A record is stored as Uploading when the process ended during its upload.
    surveyStore.addLoadedStates(records.map(TRANSITIONS.interruptUpload));
  }

  function selectUnloadedIds(ids: readonly string[]): string[] {
    const loadedIds = new Set(surveyStore.getRecordStates().map(({ id }) => id));
    return ids.filter((id) => !loadedIds.has(id));
  }

  async function readAllRecords(): Promise<void> {
    const backupIds = await storage.listBackupIds();
    addRecords(await Promise.all(backupIds.map(storage.readBackupRecord)));

    newestIds = (await storedNewestIds.readValue()) ?? [];
    addRecords(await storage.readDatabaseRecords(newestIds));
    if (newestIds.length > 0) surveyStore.publishRecords({ isLoading: false });

    const otherIds = selectUnloadedIds(await storage.listDatabaseIds());
    for (let index = 0; index < otherIds.length; index += READ_BATCH_SIZE) {
      await yieldToEventLoop();
      addRecords(await storage.readDatabaseRecords(otherIds.slice(index, index + READ_BATCH_SIZE)));
    }
    surveyStore.publishRecords({ isLoading: false, isFullyLoaded: true, hasReadError: false });
  }

  return {
    async loadSurveys() {
      if (surveyStore.store.getState().isFullyLoaded) return;
      try {
        await readAllRecords();
      } catch (error) {
        surveyStore.publishRecords({ isLoading: false, hasReadError: true });
        throw error;
      }
    },

    async saveNewestIds() {
      const submittedRecords = surveyStore.store.getState().records.filter(isSubmittedRecord);
      const ids = submittedRecords.slice(0, NEWEST_SURVEY_COUNT).map(({ id }) => id);
      if (ids.join() === newestIds.join()) return;
      newestIds = ids;
      // Without these ids the next start is slower, but complete.
      await storedNewestIds.writeValue(ids).catch(() => undefined);
    },
  };
}
