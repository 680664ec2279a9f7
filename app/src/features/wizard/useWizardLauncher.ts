import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import type { WizardStep } from '../../models/draft/draft';

interface WizardLauncher {
  startSurvey(): void;
  /** Starts a survey at the site of an earlier one. */
  repeatSurvey(surveyId: string): void;
  /** Resumes a Draft at its step. A Failed survey returns to Draft first. */
  editSurvey(surveyId: string): Promise<void>;
}

function openWizard(draftId: string, step: WizardStep, queryString = ''): void {
  // A constant route id makes a second tap reuse the route. Two wizards on one draft would
  // overwrite each other's edits.
  router.push(`/surveys/wizard/${draftId}/${step}${queryString}`, {
    dangerouslySingular: () => 'wizard',
  });
}

export function useWizardLauncher(): WizardLauncher {
  const { system } = useAdapters();
  const { surveys } = useServices();
  return useMemo(
    () => ({
      startSurvey() {
        openWizard(system.createUuid(), 'site');
      },
      repeatSurvey(surveyId) {
        openWizard(system.createUuid(), 'site', `?sourceSurveyId=${surveyId}`);
      },
      async editSurvey(surveyId) {
        await surveys.editSurvey(surveyId);
        const record = surveys.getRecord(surveyId);
        if (record?.status === 'draft') openWizard(surveyId, record.draft.step);
      },
    }),
    [system, surveys],
  );
}
