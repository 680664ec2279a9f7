import { useTranslation } from 'react-i18next';
import surveyLimits from '../../generated/surveyLimits.json';
import type { WizardStep } from '../../models/draft/draft';
import type { DebrisErrors } from '../../models/draft/validateDebris';
import type { DiveErrors } from '../../models/draft/validateDive';
import { validateDraft } from '../../models/draft/validateDraft';
import { DIVE_FIELDS, useDiveErrorMessage, type DiveField } from '../dive/useDiveErrorMessage';
import { useNumberErrorMessage } from '../forms/useNumberErrorMessage';
import { useSiteErrorMessages } from '../site/useSiteErrorMessages';
import { useDraft } from '../wizard/useDraft';
import { useValidationContext } from '../wizard/useValidationContext';
import type { ReviewIssue } from './reviewIssue';

type MessagesByField = Partial<Record<string, string>>;

function listStepErrors(step: WizardStep, messages: MessagesByField): ReviewIssue[] {
  return Object.entries(messages).flatMap(([field, message]) =>
    message === undefined ? [] : [{ severity: 'error', step, field, message }],
  );
}

/** The draft's errors in form order, each with a message that names its field. */
export function useReviewErrors(): ReviewIssue[] {
  const { t } = useTranslation();
  const getSiteErrorMessages = useSiteErrorMessages();
  const getDiveErrorMessage = useDiveErrorMessage();
  const getNumberErrorMessage = useNumberErrorMessage();
  const result = validateDraft(
    useDraft((draft) => draft),
    useValidationContext(),
  );

  function getDiveMessage(errors: DiveErrors, field: DiveField): string | undefined {
    const error = errors[field];
    const label = t(`dive.fields.${field}`);
    return error && t('common.labelledValue', { label, value: getDiveErrorMessage(error) });
  }

  function getDebrisMessages({ counts, totalWeight }: DebrisErrors): MessagesByField {
    const label = t('debris.weight.title');
    return {
      counts: counts && t(`debris.errors.${counts.code}`, { max: surveyLimits.maxNameLength }),
      totalWeight:
        totalWeight &&
        t('common.labelledValue', { label, value: getNumberErrorMessage(totalWeight) }),
    };
  }

  if (result.ok) {
    return [];
  }
  const { site = {}, dive = {}, debris = {}, wildlife, photos } = result.error;
  return [
    ...listStepErrors('site', getSiteErrorMessages(site)),
    ...DIVE_FIELDS.flatMap((field) =>
      listStepErrors('dive', { [field]: getDiveMessage(dive, field) }),
    ),
    ...listStepErrors('debris', getDebrisMessages(debris)),
    ...listStepErrors('wildlife', { records: wildlife && t('review.errors.invalidRecord') }),
    ...listStepErrors('review', {
      photos: photos && t('review.errors.tooManyPhotos', { max: surveyLimits.maxPhotoCount }),
    }),
  ];
}
