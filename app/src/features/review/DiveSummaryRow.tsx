import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { validateDive } from '../../models/draft/validateDive';
import { useDraft } from '../wizard/useDraft';
import { useValidationContext } from '../wizard/useValidationContext';
import { SummaryRow } from './SummaryRow';
import { SummaryText } from './SummaryText';

export function DiveSummaryRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatQuantity, formatQuantityValue } = useLocale();
  const dive = useDraft((draft) => draft.dive);
  const result = validateDive(dive, useValidationContext());
  const title = t('review.dateAndTime', {
    date: formatDate(dive.date),
    time: formatTime(dive.startTime),
  });
  const facts = [
    result.ok && t('common.duration.minutes', { minutes: result.value.durationMin }),
    result.ok &&
      t('review.depthRange', {
        min: formatQuantityValue(result.value.minDepthM, 'length'),
        max: formatQuantity(result.value.maxDepthM, 'length'),
      }),
    t('review.participantCount', { count: dive.participants }),
  ];
  return (
    <SummaryRow step="dive" icon={Timer}>
      <SummaryText title={title} facts={facts} />
    </SummaryRow>
  );
}
