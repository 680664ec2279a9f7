import { getSyncStatus, type SyncConditions } from '../../../src/models/surveyList/syncStatus';
import {
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
  buildSubmittedRecord,
} from '../../support/surveyFactories';

const IDLE_CONDITIONS: SyncConditions = {
  records: [buildSubmittedRecord()],
  isLoading: false,
  isOnline: true,
  isSessionExpired: false,
  isSyncing: false,
  isRestoring: false,
  hasRunError: false,
  sendProgress: null,
};
const unsentRecords = [buildQueuedRecord(), buildFailedRecord()];

it.each([
  ['every survey is submitted', {}, { kind: 'sent' }],
  ['there is only a draft', { records: [buildDraftRecord()] }, { kind: 'ready' }],
  ['the phone is offline', { isOnline: false }, { kind: 'offline' }],
  [
    'surveys are unsent offline',
    { isOnline: false, records: unsentRecords },
    { kind: 'offlineWaiting', count: 2 },
  ],
  ['a survey has failed', { records: unsentRecords }, { kind: 'failed', count: 1 }],
  ['a survey is queued', { records: [buildQueuedRecord()] }, { kind: 'waiting', count: 1 }],
  [
    'an upload runs beside a failed survey',
    { records: unsentRecords, sendProgress: { current: 1, total: 2 } },
    { kind: 'sending', current: 1, total: 2 },
  ],
  ['the first pull runs', { isSyncing: true, isRestoring: true }, { kind: 'restoring' }],
  ['a later pull runs', { isSyncing: true }, { kind: 'checking' }],
  ['the last pull failed', { hasRunError: true }, { kind: 'unreachable' }],
  [
    'the session has expired',
    { isSessionExpired: true, records: unsentRecords },
    { kind: 'expired' },
  ],
])('returns the status for when %s', (_, conditions, expected) => {
  expect(getSyncStatus({ ...IDLE_CONDITIONS, ...conditions })).toEqual(expected);
});
