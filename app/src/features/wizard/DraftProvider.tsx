import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Draft } from '../../models/draft/draft';
import { createDraftStore } from '../../stores/draftStore';
import { DraftStoreContext } from './DraftStoreContext';

interface DraftProviderProps {
  initialDraft: Draft;
  children: ReactNode;
}

export function DraftProvider({ initialDraft, children }: DraftProviderProps): ReactNode {
  const { surveys, drafts } = useServices();
  const [draftStore] = useState(() => {
    const isStored = surveys.getRecord(initialDraft.id) !== undefined;
    return createDraftStore({ draft: initialDraft, isStored }, surveys.saveDraft);
  });

  // A layout effect runs before the children's passive effects, which may update the draft.
  useLayoutEffect(() => drafts.registerStore(draftStore), [drafts, draftStore]);

  return <DraftStoreContext value={draftStore}>{children}</DraftStoreContext>;
}
