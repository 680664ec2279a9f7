import { AdaptersContext } from '../providers/AdaptersContext';
import type { Adapters } from '../types/adapters';
import { useRequiredContext } from './useRequiredContext';

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext);
}
