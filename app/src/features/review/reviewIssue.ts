import type { WizardStep } from '../../models/draft/draft';

export interface ReviewIssue {
  /** An error blocks Submit; a warning does not. */
  severity: 'error' | 'warning';
  step: WizardStep;
  /** The key that the field's FieldAnchor lists. */
  field: string;
  message: string;
}
