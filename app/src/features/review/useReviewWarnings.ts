import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { findDraftWarnings, type DraftWarning } from '../../models/draft/findDraftWarnings';
import { isValidatedRecord } from '../../models/survey/surveyRecord';
import { useDraft } from '../wizard/useDraft';
import type { ReviewIssue } from './reviewIssue';

const WARNING_TARGETS: Record<DraftWarning, Pick<ReviewIssue, 'step' | 'field'>> = {
  wholeDegrees: { step: 'site', field: 'manualLatitude' },
  largeArea: { step: 'site', field: 'area' },
  duplicateSurvey: { step: 'dive', field: 'date' },
  highDensity: { step: 'debris', field: 'counts' },
  heavyItems: { step: 'debris', field: 'totalWeight' },
  lightItems: { step: 'debris', field: 'totalWeight' },
};

export function useReviewWarnings(): ReviewIssue[] {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const draft = useDraft((currentDraft) => currentDraft);
  const otherSurveys = useSurveyRecords()
    .filter(isValidatedRecord)
    .filter(({ id }) => id !== draft.id)
    .map(({ survey }) => survey);

  return findDraftWarnings(draft, otherSurveys, decimalSeparator).map((warning) => ({
    severity: 'warning',
    ...WARNING_TARGETS[warning],
    message: t(`review.warnings.${warning}`),
  }));
}
