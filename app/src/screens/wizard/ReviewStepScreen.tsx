import { useEffect, type ReactNode } from 'react';
import { PhotosCard } from '../../features/photos/PhotosCard';
import { IssueList } from '../../features/review/IssueList';
import { SubmitButton } from '../../features/review/SubmitButton';
import { SubmitMessage } from '../../features/review/SubmitMessage';
import { SummaryCard } from '../../features/review/SummaryCard';
import { useReviewErrors } from '../../features/review/useReviewErrors';
import { useSubmitDraft } from '../../features/review/useSubmitDraft';
import { StepScreen } from '../../features/wizard/StepScreen';
import { StepScrollView } from '../../features/wizard/StepScrollView';
import { useOpenConfirmation } from '../../features/wizard/useStepNavigation';

export function ReviewStepScreen(): ReactNode {
  const errors = useReviewErrors();
  const openConfirmation = useOpenConfirmation();
  const { isSubmitting, isQueued, blockedSubmitCount, submitDraft } = useSubmitDraft();

  useEffect(() => {
    if (isQueued) openConfirmation();
  }, [isQueued, openConfirmation]);

  const footer = (
    <>
      <SubmitMessage blockingErrorCount={blockedSubmitCount > 0 ? errors.length : 0} />
      <SubmitButton isSubmitting={isSubmitting} onSubmit={submitDraft} />
    </>
  );
  return (
    <StepScreen step="review" footer={footer}>
      <StepScrollView>
        <PhotosCard />
        <IssueList issues={errors.filter(({ step }) => step === 'review')} />
        <SummaryCard errors={errors} blockedSubmitCount={blockedSubmitCount} />
      </StepScrollView>
    </StepScreen>
  );
}
