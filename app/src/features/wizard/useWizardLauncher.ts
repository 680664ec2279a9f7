import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { getStepHref } from './stepHref';

interface WizardLauncher {
  startSurvey(): void;
  /** Starts a survey at the site of an earlier one. */
  repeatSurvey(surveyId: string): void;
  /** Resumes a Draft at its step. A Failed survey returns to Draft first. */
  editSurvey(surveyId: string): Promise<void>;
}

export function useWizardLauncher(): WizardLauncher {
  const { system } = useAdapters();
  const { surveys } = useServices();
  return useMemo(
    () => ({
      startSurvey() {
        router.push(getStepHref(system.createUuid(), 'site'));
      },
      repeatSurvey(surveyId) {
        router.push(`${getStepHref(system.createUuid(), 'site')}?sourceSurveyId=${surveyId}`);
      },
      async editSurvey(surveyId) {
        await surveys.editSurvey(surveyId);
        const record = surveys.getRecord(surveyId);
        if (record?.status === 'draft') router.push(getStepHref(surveyId, record.draft.step));
      },
    }),
    [system, surveys],
  );
}
