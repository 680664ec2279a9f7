import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

/** Has the screen reader speak message when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { system } = useAdapters();
  useEffect(() => {
    if (message) {
      system.announceMessage(message);
    }
  }, [system, message]);
}
