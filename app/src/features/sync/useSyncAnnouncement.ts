import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HeaderStatus } from './useSyncStatus';

/** Announces outcomes only, so that a routine check that changes nothing stays silent. */
export function useSyncAnnouncement({ subtitle, statusTone }: HeaderStatus): void {
  const [outcome, setOutcome] = useState<string>();
  if (statusTone !== 'info' && subtitle !== outcome) {
    setOutcome(subtitle);
  }
  useAnnouncement(outcome);
}
