import type { WizardStep } from '../../models/draft/draft';

export function getStepHref(draftId: string, step: WizardStep): string {
  return `/surveys/wizard/${draftId}/${step}`;
}
