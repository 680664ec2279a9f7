import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { WIZARD_STEPS, type WizardStep } from '../../models/draft/draft';
import { useDraftState } from './useDraft';
import { useOpenStep } from './useStepNavigation';

interface StepFooterProps {
  step: WizardStep;
  summary: ReactNode;
}

/** Next never validates: a diver may count first and describe the site later. Submit validates. */
export function StepFooter({ step, summary }: StepFooterProps): ReactNode {
  const { t } = useTranslation();
  const openStep = useOpenStep();
  const isCompact = useIsCompactLayout();
  const isEditingFromReview = useDraftState((state) => state.isEditingFromReview);
  const nextStep = WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + 1] ?? step;
  const action = isEditingFromReview
    ? { label: t('common.done'), icon: Check, onPress: () => openStep('review') }
    : { label: t('wizard.next'), icon: ChevronRight, onPress: () => openStep(nextStep) };

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">{summary}</View>
      <Button
        label={action.label}
        trailingIcon={isCompact ? undefined : action.icon}
        onPress={action.onPress}
        className={cx('max-w-[60%]', isCompact ? 'min-w-24' : 'min-w-[40%]')}
      />
    </View>
  );
}
