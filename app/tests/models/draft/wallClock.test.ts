import { runInThisContext } from 'node:vm';
import { createFormatters } from '../../../src/lib/formatters';
import { createDraft } from '../../../src/models/draft/createDraft';
import { validateDive } from '../../../src/models/draft/validateDive';
import {
  formatWallClockDate,
  formatWallClockTime,
  parseWallClockDate,
  parseWallClockTime,
  subtractYears,
} from '../../../src/models/draft/wallClock';
import { createSiteDraft } from '../../../src/models/site/siteDraft';
import { buildDraft } from '../../support/surveyFactories';

// Jest gives tests a copy of process.env; only the original changes Date's time zone.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  environment.TZ = initialTimeZone;
});

function createDive(instant: string) {
  return createDraft('id', createSiteDraft('siteId'), new Date(instant)).dive;
}

it('defaults to the quarter hour that began about an hour ago', () => {
  environment.TZ = 'Asia/Kathmandu';
  expect(createDive('2027-01-09T10:40:00+05:45')).toMatchObject({
    date: '2027-01-09',
    startTime: '09:30',
  });
});

it('defaults to the previous day just after midnight', () => {
  environment.TZ = 'America/Kralendijk';
  expect(createDive('2027-01-10T00:20:00-04:00')).toMatchObject({
    date: '2027-01-09',
    startTime: '23:15',
  });
});

it('accepts a dive on 10 January in Auckland while it is 9 January in UTC', () => {
  environment.TZ = 'Pacific/Auckland';
  const today = formatWallClockDate(new Date('2027-01-09T21:00:00Z'));
  const dive = { ...buildDraft().dive, date: '2027-01-10', startTime: '08:00' };

  expect(validateDive(dive, { today, decimalSeparator: '.' })).toMatchObject({ ok: true });
});

describe('a dive logged in Fiji and opened in Honolulu', () => {
  function logDiveAndChangeTimeZone() {
    environment.TZ = 'Pacific/Fiji';
    const dive = createDive('2027-01-10T09:00:00+12:00');
    environment.TZ = 'Pacific/Honolulu';
    return dive;
  }

  it('is formatted with the same date and time', () => {
    const { date, startTime } = logDiveAndChangeTimeZone();
    const { formatDate, formatTime } = createFormatters('en-GB', 'metric');

    expect(formatDate(date)).toBe('10 Jan 2027');
    expect(formatTime(startTime)).toMatch(/^0?8:00$/);
  });

  it('keeps its date and time through the pickers', () => {
    const { date, startTime } = logDiveAndChangeTimeZone();

    expect(formatWallClockDate(parseWallClockDate(date))).toBe('2027-01-10');
    expect(formatWallClockTime(parseWallClockTime(startTime))).toBe('08:00');
  });
});

it('subtracts years from a leap day to 28 February', () => {
  expect(subtractYears('2028-02-29', 3)).toBe('2025-02-28');
});
