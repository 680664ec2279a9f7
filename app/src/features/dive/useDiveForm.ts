import type { DiveDraft } from '../../models/draft/draft';
import { validateDive, type DiveErrors } from '../../models/draft/validateDive';
import { useAreErrorsVisible, useDraft, useUpdateDraft } from '../wizard/useDraft';
import { useValidationContext } from '../wizard/useValidationContext';
import { useDiveErrorMessage, type DiveField } from './useDiveErrorMessage';

interface DiveForm {
  dive: DiveDraft;
  errors: DiveErrors;
  updateDive(changes: Partial<DiveDraft>): void;
  /** The message to show beside the field now, if any. */
  getFieldError(field: DiveField): string | undefined;
}

export function useDiveForm(): DiveForm {
  const dive = useDraft((draft) => draft.dive);
  const updateDraft = useUpdateDraft();
  const areErrorsVisible = useAreErrorsVisible('dive');
  const getErrorMessage = useDiveErrorMessage();
  const result = validateDive(dive, useValidationContext());
  const errors = result.ok ? {} : result.error;

  return {
    dive,
    errors,
    updateDive: (changes) => updateDraft((draft) => ({ dive: { ...draft.dive, ...changes } })),
    getFieldError(field) {
      const error = errors[field];
      const isVisible = error && (areErrorsVisible || error.code !== 'required');
      return isVisible ? getErrorMessage(error) : undefined;
    },
  };
}
