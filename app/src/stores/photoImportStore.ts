import { createStore, type StoreApi } from 'zustand/vanilla';

export type PhotoSource = 'library' | 'camera';

export type PhotoImportProblem =
  `${PhotoSource}Denied` | 'pickerFailed' | 'limitReached' | 'unreadableFile' | 'storageFull';

export interface PhotoImportState {
  /** Picked images that are not yet in the draft. */
  pendingCount: number;
  /** The failures since the picker was last opened. */
  problems: readonly PhotoImportProblem[];
}

export interface PhotoImportStore {
  subscribe: StoreApi<unknown>['subscribe'];
  getImportState(draftId: string): PhotoImportState;
  changePendingCount(draftId: string, difference: number): void;
  addProblem(draftId: string, problem: PhotoImportProblem): void;
  clearProblems(draftId: string): void;
}

const IDLE_STATE: PhotoImportState = { pendingCount: 0, problems: [] };

/** Import progress by draft id. It outlives the screen, because an import does. */
export function createPhotoImportStore(): PhotoImportStore {
  const store = createStore<Record<string, PhotoImportState>>(() => ({}));
  const getImportState = (draftId: string): PhotoImportState =>
    store.getState()[draftId] ?? IDLE_STATE;

  function updateImportState(draftId: string, changes: Partial<PhotoImportState>): void {
    store.setState({ [draftId]: { ...getImportState(draftId), ...changes } });
  }

  return {
    subscribe: store.subscribe,
    getImportState,
    changePendingCount(draftId, difference) {
      const pendingCount = getImportState(draftId).pendingCount + difference;
      updateImportState(draftId, { pendingCount });
    },
    addProblem(draftId, problem) {
      const problems = new Set(getImportState(draftId).problems).add(problem);
      updateImportState(draftId, { problems: [...problems] });
    },
    clearProblems: (draftId) => updateImportState(draftId, { problems: [] }),
  };
}
