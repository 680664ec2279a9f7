import { useShallow } from 'zustand/react/shallow';
import type { SyncActivity } from '../stores/syncStore';
import { useSyncState } from './useOwnerState';

export function useSyncActivity(): SyncActivity {
  return useSyncState(useShallow(({ photoProgressById, ...activity }) => activity));
}
