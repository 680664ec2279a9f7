import { z } from 'zod';
import type { SurveyRequest } from '../../types/api';
import { draftSchema } from '../draft/draft';
import { syncErrorSchema } from '../sync/syncError';
import { surveyRequestSchema } from './surveyRequestSchema';

const draftRecordSchema = z.object({
  status: z.literal('draft'),
  id: z.string(),
  draft: draftSchema,
  /** The revision of the last Submit; 0 if there has been none. */
  revision: z.number(),
});

const pendingRecordSchema = z.object({
  status: z.enum(['queued', 'uploading']),
  id: z.string(),
  /** The text as typed, which Edit reopens. */
  draft: draftSchema,
  survey: surveyRequestSchema,
  /** Failed attempts since the last Submit. */
  attemptCount: z.number(),
});

const failedRecordSchema = pendingRecordSchema.extend({
  status: z.literal('failed'),
  lastError: syncErrorSchema,
  /** Epoch milliseconds; null when the survey waits for Edit or Retry. */
  nextAttemptAt: z.number().nullable(),
});

const submittedRecordSchema = z.object({
  status: z.literal('submitted'),
  id: z.string(),
  survey: surveyRequestSchema,
  submittedAt: z.string(),
});

/** A deletion that the server has not confirmed yet. */
const tombstoneSchema = z.object({ status: z.literal('deleted'), id: z.string() });

export const storedRecordSchema = z.discriminatedUnion('status', [
  draftRecordSchema,
  pendingRecordSchema,
  failedRecordSchema,
  submittedRecordSchema,
  tombstoneSchema,
]);

export type DraftRecord = z.infer<typeof draftRecordSchema>;
export type PendingRecord = z.infer<typeof pendingRecordSchema>;
export type FailedRecord = z.infer<typeof failedRecordSchema>;
export type SubmittedRecord = z.infer<typeof submittedRecordSchema>;
type StoredRecord = z.infer<typeof storedRecordSchema>;

export type ValidatedRecord = PendingRecord | FailedRecord | SubmittedRecord;
export type SurveyRecord = DraftRecord | ValidatedRecord;
export type SurveyStatus = SurveyRecord['status'];
export type SurveyFields = Omit<SurveyRequest, 'revision'>;

/** A record that this version of the app cannot parse. It stays in storage for a later version. */
interface UnreadableRecord {
  status: 'unreadable';
  id: string;
  /** The value to store, when it came from the server and not from storage. */
  pulledRecord?: SubmittedRecord;
}

/** What the device holds for one survey id. */
export type RecordState = StoredRecord | UnreadableRecord | { status: 'absent'; id: string };

export function isSurveyRecord(state: RecordState): state is SurveyRecord {
  return state.status !== 'absent' && state.status !== 'deleted' && state.status !== 'unreadable';
}

export function isValidatedRecord(record: SurveyRecord): record is ValidatedRecord {
  return record.status !== 'draft';
}

export function isPendingRecord(record: SurveyRecord): record is PendingRecord {
  return record.status === 'queued' || record.status === 'uploading';
}

export function isSubmittedRecord(record: SurveyRecord): record is SubmittedRecord {
  return record.status === 'submitted';
}

export function isWaitingToSend(record: SurveyRecord): record is PendingRecord | FailedRecord {
  return record.status !== 'draft' && record.status !== 'submitted';
}
