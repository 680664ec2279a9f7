import { createContext } from 'react';
import type { DraftStore } from '../../stores/draftStore';

export const DraftStoreContext = createContext<DraftStore | null>(null);
DraftStoreContext.displayName = 'DraftStoreContext';
