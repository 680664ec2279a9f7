import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/Touchable';
import { countDraftItems } from '../../models/draft/debrisCounts';
import { StepSummary } from '../wizard/StepSummary';
import { useDraft } from '../wizard/useDraft';
import { useTargetField } from '../wizard/useTargetField';
import { useWeightText } from './useWeightText';
import { WeightSheet } from './WeightSheet';

/** The running total. Pressing it opens the weight. */
export function DebrisSummary(): ReactNode {
  const { t } = useTranslation();
  const debris = useDraft((draft) => draft.debris);
  const weight = useWeightText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useTargetField(['totalWeight'], () => setIsSheetOpen(true));

  if (debris.debrisFree) {
    return (
      <StepSummary
        value={t('debris.debrisFree.summary')}
        caption={t('debris.debrisFree.summaryCaption')}
      />
    );
  }
  const isWeightInvalid = weight === null && debris.totalWeight.text.trim() !== '';
  const prompt = t(isWeightInvalid ? 'debris.weight.fix' : 'debris.weight.add');

  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="-mx-2 rounded-tile"
        contentClassName="min-h-button justify-center px-2"
      >
        <StepSummary
          value={t('common.itemCount', { count: countDraftItems(debris) })}
          caption={weight === null ? prompt : t('debris.weight.edit', { weight })}
          captionColor={isWeightInvalid ? 'danger' : 'primary'}
        />
      </Touchable>
      {isSheetOpen && <WeightSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
