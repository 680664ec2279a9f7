import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { parseDuration } from '../../models/draft/validateDive';
import { StepSummary } from '../wizard/StepSummary';
import { useDraft } from '../wizard/useDraft';
import { useFormatDuration } from './useFormatDuration';

export function EffortSummary(): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatDuration = useFormatDuration();
  const { durationText, participants } = useDraft((draft) => draft.dive);
  const duration = parseDuration(durationText, decimalSeparator);

  return duration.ok ? (
    <StepSummary
      value={formatDuration(duration.value * participants)}
      caption={t('dive.effortFormula', { participants, minutes: duration.value })}
    />
  ) : (
    <StepSummary value={formatDuration(0)} caption={t('dive.effort')} />
  );
}
