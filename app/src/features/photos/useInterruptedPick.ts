import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { useWizardLauncher } from '../wizard/useWizardLauncher';

/** Reopens the draft whose picker was open when Android ended the process. */
export function useInterruptedPick(): void {
  const { photoImport } = useServices();
  const { isLoading } = useSurveyStorageState();
  const { editSurvey } = useWizardLauncher();

  useEffect(() => {
    if (isLoading) return;
    void photoImport.resumeInterruptedPick().then(async (draftId) => {
      if (draftId !== null) await editSurvey(draftId);
    });
  }, [isLoading, photoImport, editSurvey]);
}
