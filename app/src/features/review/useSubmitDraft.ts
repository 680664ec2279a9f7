import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { validateDraft } from '../../models/draft/validateDraft';
import { StorageError } from '../../stores/storageError';
import { useDraftStore } from '../wizard/useDraft';
import { useValidationContext } from '../wizard/useValidationContext';

type SubmitResult = 'queued' | 'invalidDraft' | 'photoError' | 'storageError' | 'cancelled';

interface DraftSubmission {
  isSubmitting: boolean;
  isQueued: boolean;
  /** How often validation has blocked Submit. */
  blockedSubmitCount: number;
  submitDraft(): Promise<void>;
}

export function useSubmitDraft(): DraftSubmission {
  const { haptics } = useAdapters();
  const { drafts, surveys } = useServices();
  const { getDraft } = useDraftStore();
  const validationContext = useValidationContext();
  const [status, setStatus] = useState<'idle' | 'submitting' | 'queued'>('idle');
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);

  // The photos card shows a photo error, and the step's footer a storage error.
  async function queueDraft(): Promise<SubmitResult> {
    if (!(await drafts.waitForPendingTasks(getDraft().id))) return 'photoError';
    const draft = getDraft();
    // The user went back to an earlier step while photos were being resized.
    if (draft.step !== 'review') return 'cancelled';
    const result = validateDraft(draft, validationContext);
    if (!result.ok) return 'invalidDraft';
    try {
      await surveys.submitSurvey(draft, result.value);
      return 'queued';
    } catch (error) {
      if (error instanceof StorageError) return 'storageError';
      throw error;
    }
  }

  async function submitDraft(): Promise<void> {
    setStatus('submitting');
    const result = await queueDraft();
    setStatus(result === 'queued' ? 'queued' : 'idle');
    if (result === 'invalidDraft') setBlockedSubmitCount((count) => count + 1);
    if (result !== 'cancelled') haptics.playFeedback(result === 'queued' ? 'success' : 'error');
  }

  return {
    isSubmitting: status !== 'idle',
    isQueued: status === 'queued',
    blockedSubmitCount,
    submitDraft,
  };
}
