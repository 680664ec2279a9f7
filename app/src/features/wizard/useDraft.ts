import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import { WIZARD_STEPS, type Draft, type WizardStep } from '../../models/draft/draft';
import type { DraftState, DraftStore, DraftUpdate } from '../../stores/draftStore';
import { DraftStoreContext } from './DraftStoreContext';

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext);
}

export function useDraftState<Value>(selectValue: (state: DraftState) => Value): Value {
  return useStore(useDraftStore().store, selectValue);
}

/** selectValue must return a primitive or a stable reference. */
export function useDraft<Value>(selectValue: (draft: Draft) => Value): Value {
  return useDraftState(({ draft }) => selectValue(draft));
}

/** The returned function stores the draft, and still works after the wizard has closed. */
export function useUpdateDraft(): (getChanges: DraftUpdate) => void {
  const { drafts } = useServices();
  const draftId = useDraft(({ id }) => id);
  return useCallback(
    (getChanges) => void drafts.updateDraft(draftId, getChanges),
    [drafts, draftId],
  );
}

/**
 * An empty field is an error only once the user has moved past its step and returned to it. A step
 * that is covered by another shows none, because the screen reader would announce them.
 */
export function useAreErrorsVisible(step: WizardStep): boolean {
  return useDraftState(
    ({ draft, maxStepIndex }) => draft.step === step && maxStepIndex > WIZARD_STEPS.indexOf(step),
  );
}
