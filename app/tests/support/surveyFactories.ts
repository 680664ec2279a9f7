import { randomUUID } from 'node:crypto';
import type { Draft } from '../../src/models/draft/draft';
import { createSiteDraft } from '../../src/models/site/siteDraft';
import type {
  DraftRecord,
  FailedRecord,
  PendingRecord,
  SubmittedRecord,
  SurveyFields,
} from '../../src/models/survey/surveyRecord';
import type { SyncError } from '../../src/models/sync/syncError';
import type { SurveyRequest } from '../../src/types/api';

const POSITION = { lat: 12.0833, lng: -68.2833 };
const CREATED_AT = '2027-01-08T15:00:00.000Z';

/** A complete draft with the values of buildSurveyFields. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: randomUUID(),
    step: 'review',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    site: {
      ...createSiteDraft(randomUUID()),
      name: 'Salt Pier',
      country: 'BQ',
      environment: 'reef',
      geometryType: 'transect',
      transectPosition: POSITION,
      transectLength: { text: '50', units: 'metric' },
      transectWidth: { text: '4', units: 'metric' },
    },
    dive: {
      date: '2027-01-08',
      startTime: '09:30',
      durationText: '45',
      minDepth: { text: '5', units: 'metric' },
      maxDepth: { text: '12', units: 'metric' },
      participants: 2,
      note: '',
    },
    debris: {
      debrisFree: false,
      itemCounts: { plastic_bag: 12 },
      otherItems: [],
      totalWeight: { text: '2.5', units: 'metric' },
      weightEstimated: false,
    },
    wildlifeRecords: [],
    photoIds: [],
    ...overrides,
  };
}

/** 12 plastic bags weighing 2.5 kg, on a 200 m² transect at Salt Pier. */
export function buildSurveyFields(overrides: Partial<SurveyFields> = {}): SurveyFields {
  return {
    siteId: randomUUID(),
    siteName: 'Salt Pier',
    country: 'BQ',
    environment: 'reef',
    geometryType: 'transect',
    position: POSITION,
    polygon: [],
    transectLengthM: 50,
    transectWidthM: 4,
    areaM2: 200,
    date: '2027-01-08',
    startTime: '09:30',
    durationMin: 45,
    minDepthM: 5,
    maxDepthM: 12,
    participants: 2,
    note: '',
    debrisFree: false,
    totalWeightKg: 2.5,
    weightEstimated: false,
    debrisCounts: [{ itemTypeId: 'plastic_bag', count: 12, otherLabel: null }],
    wildlifeRecords: [],
    photoIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSurveyRequest(overrides: Partial<SurveyRequest> = {}): SurveyRequest {
  return { ...buildSurveyFields(), revision: 1, ...overrides };
}

export function buildSyncError(overrides: Partial<SyncError> = {}): SyncError {
  return { kind: 'server', code: null, field: null, photoId: null, ...overrides };
}

export function buildDraftRecord(overrides: Partial<DraftRecord> = {}): DraftRecord {
  const id = overrides.id ?? overrides.draft?.id ?? randomUUID();
  return { status: 'draft', id, draft: buildDraft({ id }), revision: 0, ...overrides };
}

export function buildQueuedRecord(overrides: Partial<PendingRecord> = {}): PendingRecord {
  const id = overrides.id ?? overrides.draft?.id ?? randomUUID();
  const survey = overrides.survey ?? buildSurveyRequest();
  const draft = buildDraft({ id, photoIds: survey.photoIds });
  return { status: 'queued', id, draft, survey, attemptCount: 0, ...overrides };
}

/** Waits for Retry, unless overrides sets nextAttemptAt. */
export function buildFailedRecord(overrides: Partial<FailedRecord> = {}): FailedRecord {
  return {
    lastError: buildSyncError(),
    nextAttemptAt: null,
    ...buildQueuedRecord({ attemptCount: 1, ...overrides, status: 'queued' }),
    status: 'failed',
  };
}

export function buildSubmittedRecord(overrides: Partial<SubmittedRecord> = {}): SubmittedRecord {
  return {
    status: 'submitted',
    id: randomUUID(),
    survey: buildSurveyRequest(),
    submittedAt: CREATED_AT,
    ...overrides,
  };
}
