import type { WildlifeRecord } from '../../types/api';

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

/** Replaces the record that has the same id, or appends it. A dead animal has no outcome. */
export function upsertWildlifeRecord(
  records: readonly WildlifeRecord[],
  editedRecord: WildlifeRecord,
): WildlifeRecord[] {
  const savedRecord = {
    ...editedRecord,
    speciesName: editedRecord.speciesName.trim(),
    outcome: editedRecord.status === 'dead' ? null : editedRecord.outcome,
  };
  return records.some(({ id }) => id === savedRecord.id)
    ? records.map((record) => (record.id === savedRecord.id ? savedRecord : record))
    : [...records, savedRecord];
}
