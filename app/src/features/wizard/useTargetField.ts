import { useEffect, useEffectEvent } from 'react';
import { useDraftState, useDraftStore } from './useDraft';

/** Calls revealField when a link in the review has led to one of fields. */
export function useTargetField(fields: readonly string[], revealField: () => void): void {
  const { clearTargetField } = useDraftStore();
  const isTarget = useDraftState(
    ({ draft, targetField }) =>
      draft.step !== 'review' && targetField !== null && fields.includes(targetField),
  );
  const handleTarget = useEffectEvent(() => {
    revealField();
    clearTargetField();
  });

  useEffect(() => {
    if (!isTarget) {
      return;
    }
    // A step that has just mounted has no layout until the next frame.
    const frameId = requestAnimationFrame(() => handleTarget());
    return () => cancelAnimationFrame(frameId);
  }, [isTarget]);
}
