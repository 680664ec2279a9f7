import type { CountryCode, Environment, SurveyRequest } from '../../types/api';
import { listDebrisCounts } from '../draft/debrisCounts';
import type { SurveyRecord } from '../survey/surveyRecord';

/** The fields that a survey has in any status, without parsing a draft's text. */
export interface SurveyOverview extends Pick<
  SurveyRequest,
  | 'siteName'
  | 'date'
  | 'startTime'
  | 'participants'
  | 'note'
  | 'debrisFree'
  | 'debrisCounts'
  | 'weightEstimated'
  | 'wildlifeRecords'
  | 'photoIds'
> {
  country: CountryCode | null;
  environment: Environment | null;
}

export function getSurveyOverview(record: SurveyRecord): SurveyOverview {
  if (record.status !== 'draft') {
    return record.survey;
  }
  const { site, dive, debris, wildlifeRecords, photoIds } = record.draft;
  return {
    siteName: site.name.trim(),
    country: site.country,
    environment: site.environment,
    date: dive.date,
    startTime: dive.startTime,
    participants: dive.participants,
    note: dive.note.trim(),
    debrisFree: debris.debrisFree,
    debrisCounts: listDebrisCounts(debris),
    weightEstimated: debris.weightEstimated,
    wildlifeRecords,
    photoIds,
  };
}
