import type { WizardStep } from '../../models/draft/draft';
import { useDraftStore } from '../wizard/useDraft';
import { useOpenStep } from '../wizard/useStepNavigation';

/** The returned function opens a step whose main button then leads back to the review. */
export function useEditStep(): (step: WizardStep, field?: string) => void {
  const { startReviewEdit } = useDraftStore();
  const openStep = useOpenStep();
  return (step, field) => {
    startReviewEdit(field ?? null);
    openStep(step);
  };
}
