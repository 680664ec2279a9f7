import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncError } from '../models/sync/syncError';

export interface Progress {
  /** Starts at 1. */
  current: number;
  total: number;
}

export interface SyncActivity {
  isSyncing: boolean;
  /** The first pull on this phone is running. */
  isRestoring: boolean;
  sendProgress: Progress | null;
  /** Why the last run could not pull, or send a deletion or a profile change. */
  lastRunError: SyncError | null;
}

export interface SyncState extends SyncActivity {
  photoProgressById: Record<string, Progress>;
}

const INITIAL_SYNC_STATE: SyncState = {
  isSyncing: false,
  isRestoring: false,
  sendProgress: null,
  lastRunError: null,
  photoProgressById: {},
};

export function createSyncStore(): StoreApi<SyncState> {
  return createStore(() => INITIAL_SYNC_STATE);
}

/** Returns the position of the first unfinished task, or null when all have finished. */
export function getProgress(finishedCount: number, total: number): Progress | null {
  return finishedCount < total ? { current: finishedCount + 1, total } : null;
}

export function setPhotoProgress(
  syncStore: StoreApi<SyncState>,
  surveyId: string,
  progress: Progress | null,
): void {
  const photoProgressById = { ...syncStore.getState().photoProgressById };
  if (progress) photoProgressById[surveyId] = progress;
  else delete photoProgressById[surveyId];
  syncStore.setState({ photoProgressById });
}
