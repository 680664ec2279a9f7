import type { WildlifeRecord } from '../../types/api';
import { upsertById } from '../upsertById';

export function createWildlifeRecord(id: string): WildlifeRecord {
  return {
    id,
    taxonId: null,
    speciesName: '',
    status: 'entangled',
    outcome: null,
    count: 1,
    entanglingItemTypeId: null,
  };
}

/** Trims speciesName, and clears the outcome of a dead animal. */
export function upsertWildlifeRecord(
  records: readonly WildlifeRecord[],
  editedRecord: WildlifeRecord,
): WildlifeRecord[] {
  return upsertById(records, {
    ...editedRecord,
    speciesName: editedRecord.speciesName.trim(),
    outcome: editedRecord.status === 'dead' ? null : editedRecord.outcome,
  });
}
