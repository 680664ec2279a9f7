import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WildlifeForm } from '../../features/wildlife/WildlifeForm';
import { StepScreen } from '../../features/wizard/StepScreen';
import { StepScrollView } from '../../features/wizard/StepScrollView';
import { StepSummary } from '../../features/wizard/StepSummary';
import { useDraft } from '../../features/wizard/useDraft';

export function WildlifeStepScreen(): ReactNode {
  const { t } = useTranslation();
  const animalCount = useDraft(({ wildlifeRecords }) =>
    wildlifeRecords.reduce((total, { count }) => total + count, 0),
  );
  const summary = (
    <StepSummary
      value={t('wildlife.summary.animalCount', { count: animalCount })}
      caption={t('wildlife.summary.caption')}
    />
  );
  return (
    <StepScreen step="wildlife" summary={summary}>
      <StepScrollView>
        <WildlifeForm />
      </StepScrollView>
    </StepScreen>
  );
}
