import type { DebrisDraft } from '../../models/draft/draft';
import { useUpdateDraft } from '../wizard/useDraft';

export function useUpdateDebris(): (getDebris: (debris: DebrisDraft) => DebrisDraft) => void {
  const updateDraft = useUpdateDraft();
  return (getDebris) => updateDraft(({ debris }) => ({ debris: getDebris(debris) }));
}
