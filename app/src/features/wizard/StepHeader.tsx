import { cx } from 'class-variance-authority';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { WIZARD_STEPS, type WizardStep } from '../../models/draft/draft';
import { useDraftState } from './useDraft';
import { useCloseWizard, useOpenStep } from './useStepNavigation';

export function StepHeader({ step }: { step: WizardStep }): ReactNode {
  const { t } = useTranslation();
  const openStep = useOpenStep();
  const closeWizard = useCloseWizard();
  const { hasWriteError } = useSurveyStorageState();
  const saveStatus = useDraftState(({ isStored }) => (isStored ? 'saved' : 'untouched'));
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];

  const closeButton = <IconButton icon={X} label={t('wizard.close')} onPress={closeWizard} />;
  const backButton = previousStep && (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => openStep(previousStep)}
    />
  );

  return (
    <ScreenHeader
      title={t(`wizard.steps.${step}`)}
      subtitle={t(`wizard.progress.${hasWriteError ? 'unsaved' : saveStatus}`, {
        current: stepIndex + 1,
        total: WIZARD_STEPS.length,
      })}
      leading={backButton ?? closeButton}
      trailing={backButton && closeButton}
    >
      <View aria-hidden className="flex-row gap-1.5">
        {WIZARD_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            className={cx(
              'h-[5px] flex-1 rounded-full',
              index <= stepIndex ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
    </ScreenHeader>
  );
}
