import { useTranslation } from 'react-i18next';
import surveyLimits from '../../generated/surveyLimits.json';
import type { DiveErrors } from '../../models/draft/validateDive';
import { useNumberErrorMessage } from '../forms/useNumberErrorMessage';

export const DIVE_FIELDS = [
  'date',
  'duration',
  'minDepth',
  'maxDepth',
  'participants',
  'note',
] as const;
export type DiveField = (typeof DIVE_FIELDS)[number];

/** Returns a function that formats a dive field's error for display beside the field. */
export function useDiveErrorMessage(): (error: NonNullable<DiveErrors[DiveField]>) => string {
  const { t } = useTranslation();
  const getNumberErrorMessage = useNumberErrorMessage();
  return (error) => {
    switch (error.code) {
      case 'dateInFuture':
      case 'depthOrder':
        return t(`dive.errors.${error.code}`);
      case 'dateTooOld':
        return t('dive.errors.dateTooOld', { years: surveyLimits.maxAgeYears });
      case 'noteTooLong':
        return t('dive.errors.noteTooLong', { max: surveyLimits.maxNoteLength });
      default:
        return getNumberErrorMessage(error);
    }
  };
}
