import {
  buildDraft,
  buildDraftRecord,
  buildFailedRecord,
  buildSyncError,
} from '../../app/tests/support/surveyFactories';
import { buildSampleSurveys } from './sampleSurveys';

const RETRY_DELAY_MS = 600_000;

/** A draft at Karpata, and Failed surveys that Retry moves into the other statuses. */
export function buildUnsentRecords() {
  const { townPier, angelCity, hilmaHooker } = buildSampleSurveys();
  const draft = buildDraft({ step: 'debris' });
  const nextAttemptAt = Date.now() + RETRY_DELAY_MS;
  return [
    buildDraftRecord({ draft: { ...draft, site: { ...draft.site, name: 'Karpata' } } }),
    buildFailedRecord({ survey: townPier, nextAttemptAt }),
    buildFailedRecord({ survey: angelCity, nextAttemptAt }),
    buildFailedRecord({
      survey: hilmaHooker,
      lastError: buildSyncError({ kind: 'rejected', field: 'maxDepthM' }),
    }),
  ];
}
