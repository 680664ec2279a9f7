import type { TFunction } from 'i18next';
import surveyLimits from '../../generated/surveyLimits.json';
import type { FailedRecord } from '../../models/survey/surveyRecord';
import { getSpeciesName } from '../wildlife/getSpeciesName';

/** The request's fields, grouped by the name under which the user knows them. */
const FIELD_GROUPS = [
  { name: 'siteName', fields: ['siteName'] },
  { name: 'country', fields: ['country'] },
  { name: 'environment', fields: ['environment'] },
  { name: 'position', fields: ['position'] },
  { name: 'area', fields: ['areaM2', 'polygon', 'transectLengthM', 'transectWidthM'] },
  { name: 'date', fields: ['date'] },
  { name: 'startTime', fields: ['startTime'] },
  { name: 'duration', fields: ['durationMin'] },
  { name: 'depth', fields: ['minDepthM', 'maxDepthM'] },
  { name: 'participants', fields: ['participants'] },
  { name: 'note', fields: ['note'] },
  { name: 'debris', fields: ['debrisCounts'] },
  { name: 'weight', fields: ['totalWeightKg'] },
  { name: 'wildlife', fields: ['wildlifeRecords'] },
  { name: 'photos', fields: ['photoIds'] },
] as const;

function describeRefusal({ lastError, survey }: FailedRecord, t: TFunction): string {
  if (lastError.code === 'date_in_future') return t('sync.refused.dateInFuture');
  if (lastError.code === 'date_too_old') {
    return t('sync.refused.dateTooOld', { years: surveyLimits.maxAgeYears });
  }
  // A field is a path such as "debrisCounts.1.count".
  const [field, rowIndex] = lastError.field?.split('.') ?? [];
  const group = FIELD_GROUPS.find(({ fields }) => fields.some((name) => name === field));
  const debrisCount = survey.debrisCounts[Number(rowIndex)];
  const wildlifeRecord = survey.wildlifeRecords[Number(rowIndex)];

  if (group?.name === 'debris' && debrisCount) {
    const label = debrisCount.otherLabel ?? t(`itemTypes.${debrisCount.itemTypeId}.label`);
    return t('sync.refused.entry', { label });
  }
  if (group?.name === 'wildlife' && wildlifeRecord) {
    const label = getSpeciesName(t, wildlifeRecord.taxonId, wildlifeRecord.speciesName);
    return t('sync.refused.entry', { label });
  }
  return t(`sync.refused.${group?.name ?? 'survey'}`);
}

/** Says why the survey was not sent, naming the refused field or the photo. */
export function describeSyncError(record: FailedRecord, t: TFunction): string {
  const { kind, photoId } = record.lastError;
  const photoNumber = record.survey.photoIds.findIndex((id) => id === photoId) + 1;
  if (kind !== 'rejected') return t(`sync.errors.${kind}`, { photoNumber });
  return photoNumber > 0 ? t('sync.refused.photo', { photoNumber }) : describeRefusal(record, t);
}
