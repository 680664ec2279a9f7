import { findEditedRecord } from '../../../src/models/surveyList/findEditedRecord';
import {
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
  buildSubmittedRecord,
} from '../../support/surveyFactories';

const id = 'survey-id';
const draft = buildDraftRecord({ id });
const queued = buildQueuedRecord({ id });
const failed = buildFailedRecord({ id });

it.each([
  ['a new draft', [], draft],
  ['a submitted draft', [draft], queued],
  ['a failed survey that returned to draft', [failed], draft],
])('finds %s', (_, previousRecords, record) => {
  expect(findEditedRecord(previousRecords, [record])).toBe(record);
});

it.each([
  ['an unchanged draft', [draft], draft],
  ['a failed upload', [queued], failed],
  ['a pulled survey', [], buildSubmittedRecord()],
])('ignores %s', (_, previousRecords, record) => {
  expect(findEditedRecord(previousRecords, [record])).toBeUndefined();
});
