import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import type { WizardStep } from '../../models/draft/draft';
import { FooterMessage } from './FooterMessage';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { useDraftStore } from './useDraft';
import { useOpenStep } from './useStepNavigation';

interface StepScreenProps {
  step: WizardStep;
  /** Shown beside Next. */
  summary?: ReactNode;
  /** Replaces the summary and Next. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every wizard step. */
export function StepScreen({ step, summary, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const { setStep } = useDraftStore();
  const { hasWriteError } = useSurveyStorageState();
  const openStep = useOpenStep();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      setStep(step);
      // A resumed draft opens with this step alone; this inserts the earlier steps below it.
      openStep(step);
    }, [setStep, openStep, step]),
  );

  return (
    <Screen
      header={<StepHeader step={step} />}
      footer={
        <>
          {hasWriteError && isFocused && (
            <FooterMessage color="danger" message={t('wizard.storageError')} />
          )}
          {footer ?? <StepFooter step={step} summary={summary} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
