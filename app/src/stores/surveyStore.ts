import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSemaphore, type Semaphore } from '../lib/semaphore';
import { sortSurveyRecords } from '../models/survey/sortSurveyRecords';
import { isSurveyRecord, type RecordState, type SurveyRecord } from '../models/survey/surveyRecord';
import type { Transition } from '../models/sync/transitions';
import { StorageError } from './storageError';
import type { SurveyStorage } from './surveyStorage';

export interface SurveyStorageState {
  /** True until the unsent and the newest surveys have been read. */
  isLoading: boolean;
  isFullyLoaded: boolean;
  unreadableCount: number;
  hasReadError: boolean;
  /** True from a rejected write until a successful one that leaves no change unsaved. */
  hasWriteError: boolean;
}

export interface SurveysState extends SurveyStorageState {
  records: readonly SurveyRecord[];
}

export const INITIAL_SURVEYS_STATE: SurveysState = {
  records: [],
  isLoading: true,
  isFullyLoaded: false,
  unreadableCount: 0,
  hasReadError: false,
  hasWriteError: false,
};

export interface SurveyStore {
  store: StoreApi<SurveysState>;
  getRecordState(id: string): RecordState;
  getRecordStates(): RecordState[];
  /** Adds stored records, except those that have changed in memory since they were read. */
  addLoadedStates(loadedStates: readonly RecordState[]): void;
  /** Copies the current states into store, for the screens. */
  publishRecords(changes?: Partial<SurveyStorageState>): void;
  /** Takes effect at once and is stored afterwards: for changes that a full phone must not stop. */
  applyTransition(id: string, transition: Transition): RecordState;
  /** Each takes effect only once it is stored. Rejects with a StorageError. */
  commitTransitions(transitionsById: Record<string, Transition>): Promise<void>;
  /** Waits for pending writes and repeats rejected ones. Never rejects. */
  flushWrites(): Promise<void>;
}

export function createSurveyStore(storage: SurveyStorage): SurveyStore {
  const store = createStore(() => INITIAL_SURVEYS_STATE);
  const states = new Map<string, RecordState>();
  const writeLocks = new Map<string, Semaphore>();
  const unsavedIds = new Set<string>();

  const getRecordState = (id: string): RecordState => states.get(id) ?? { status: 'absent', id };
  const getRecordStates = (): RecordState[] => [...states.values()];

  function publishRecords(changes: Partial<SurveyStorageState> = {}): void {
    const recordStates = getRecordStates();
    const records = sortSurveyRecords(recordStates.filter(isSurveyRecord));
    const unreadableCount = recordStates.filter(({ status }) => status === 'unreadable').length;
    store.setState({ ...changes, records, unreadableCount });
  }

  function runWithWriteLock(id: string, task: () => Promise<void>): Promise<void> {
    const lock = writeLocks.get(id) ?? createSemaphore(1);
    writeLocks.set(id, lock);
    return lock.runTask(task);
  }

  async function writeState(state: RecordState): Promise<void> {
    try {
      await storage.writeState(state);
    } catch (error) {
      store.setState({ hasWriteError: true });
      throw new StorageError(`Cannot store survey ${state.id} as ${state.status}`, error);
    }
    if (store.getState().hasWriteError && unsavedIds.size === 0) {
      store.setState({ hasWriteError: false });
    }
  }

  async function writeUnsavedState(id: string): Promise<void> {
    if (!unsavedIds.delete(id)) return;
    await writeState(getRecordState(id)).catch(() => unsavedIds.add(id));
  }

  // Writes the state as it is when the lock is free, so a burst of changes costs few writes.
  function saveLatestState(id: string): Promise<void> {
    return runWithWriteLock(id, () => writeUnsavedState(id));
  }

  async function commitTransition(id: string, transition: Transition): Promise<void> {
    const state = getRecordState(id);
    const nextState = transition(state);
    if (nextState === state) return;

    try {
      await writeState(nextState);
    } catch (error) {
      // The backup file may already hold nextState; writing the record again reverts it.
      if (isSurveyRecord(state)) unsavedIds.add(id);
      await writeUnsavedState(id);
      throw error;
    }
    states.set(id, nextState);
  }

  return {
    store,
    getRecordState,
    getRecordStates,
    publishRecords,

    addLoadedStates(loadedStates) {
      for (const state of loadedStates) {
        if (!states.has(state.id)) states.set(state.id, state);
      }
    },

    applyTransition(id, transition) {
      const state = getRecordState(id);
      const nextState = transition(state);
      if (nextState === state) return state;

      states.set(id, nextState);
      unsavedIds.add(id);
      void saveLatestState(id);

      // An edit within a draft is not published: it would re-render the list behind the wizard.
      if (nextState.status !== state.status) publishRecords();
      return nextState;
    },

    async commitTransitions(transitionsById) {
      const commits = Object.entries(transitionsById).map(([id, transition]) =>
        runWithWriteLock(id, () => commitTransition(id, transition)),
      );
      if (commits.length === 0) return;

      // The stored transitions are published even if another one rejects.
      await Promise.allSettled(commits);
      publishRecords();
      await Promise.all(commits);
    },

    async flushWrites() {
      await Promise.all([...writeLocks.keys()].map(saveLatestState));
    },
  };
}
