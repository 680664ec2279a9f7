import { createStore, type StoreApi } from 'zustand/vanilla';
import { WIZARD_STEPS, type Draft, type WizardStep } from '../models/draft/draft';

/** Returns the top-level fields that change. */
export type DraftUpdate = (draft: Draft) => Partial<Draft>;

export interface DraftState {
  draft: Draft;
  /** False until the first edit of a new draft, so that an untouched wizard leaves nothing. */
  isStored: boolean;
  /** The index of the furthest step shown. The steps before it show their missing fields. */
  maxStepIndex: number;
  /** Set from a tap on one of the review's links until the review is shown again. */
  isEditingFromReview: boolean;
  /** The field that the shown step has yet to scroll to. */
  targetField: string | null;
}

export interface DraftStore {
  store: StoreApi<DraftState>;
  getDraft(): Draft;
  updateDraft(getChanges: DraftUpdate): void;
  /** Records the step to resume at. It is not an edit. */
  setStep(step: WizardStep): void;
  startReviewEdit(targetField: string | null): void;
  clearTargetField(): void;
}

export function applyDraftUpdate(draft: Draft, getChanges: DraftUpdate): Draft {
  return { ...draft, ...getChanges(draft), updatedAt: new Date().toISOString() };
}

/** The state of one open wizard. */
export function createDraftStore(
  initialState: Pick<DraftState, 'draft' | 'isStored'>,
  saveDraft: (draft: Draft) => void,
): DraftStore {
  const store = createStore<DraftState>(() => ({
    ...initialState,
    maxStepIndex: WIZARD_STEPS.indexOf(initialState.draft.step),
    isEditingFromReview: false,
    targetField: null,
  }));

  return {
    store,
    getDraft: () => store.getState().draft,

    updateDraft(getChanges) {
      const draft = applyDraftUpdate(store.getState().draft, getChanges);
      store.setState({ draft, isStored: true });
      saveDraft(draft);
    },

    setStep(step) {
      const state = store.getState();
      const draft = { ...state.draft, step };
      store.setState({
        draft,
        maxStepIndex: Math.max(state.maxStepIndex, WIZARD_STEPS.indexOf(step)),
        ...(step === 'review' && { isEditingFromReview: false, targetField: null }),
      });
      if (state.isStored && step !== state.draft.step) saveDraft(draft);
    },

    startReviewEdit: (targetField) => store.setState({ isEditingFromReview: true, targetField }),
    clearTargetField: () => store.setState({ targetField: null }),
  };
}
