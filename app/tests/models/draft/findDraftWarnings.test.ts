import type { DebrisDraft } from '../../../src/models/draft/draft';
import { findDraftWarnings } from '../../../src/models/draft/findDraftWarnings';
import type { SiteDraft } from '../../../src/models/site/siteDraft';
import { buildDraft, buildSurveyRequest } from '../../support/surveyFactories';

// 12 items weighing 2.5 kg on 200 m².
const draft = buildDraft();
const createInput = (text: string) => ({ text, units: 'metric' as const });

const findSiteWarnings = (changes: Partial<SiteDraft>) =>
  findDraftWarnings({ ...draft, site: { ...draft.site, ...changes } }, [], '.');
const findDebrisWarnings = (changes: Partial<DebrisDraft>) =>
  findDraftWarnings({ ...draft, debris: { ...draft.debris, ...changes } }, [], '.');

it('returns no warning for an ordinary survey', () => {
  expect(findDraftWarnings(draft, [], '.')).toEqual([]);
});

it('warns about whole-degree coordinates', () => {
  expect(findSiteWarnings({ transectPosition: { lat: 12, lng: -68 } })).toEqual(['wholeDegrees']);
});

it('warns about an area above 50,000 m²', () => {
  expect(findSiteWarnings({ transectWidth: createInput('1001') })).toEqual(['largeArea']);
});

it('warns about more than 10 items per m²', () => {
  expect(findDebrisWarnings({ itemCounts: { straw: 2001 } })).toEqual(['highDensity']);
});

it('warns about 250 kg for 12 items', () => {
  expect(findDebrisWarnings({ totalWeight: createInput('250') })).toEqual(['heavyItems']);
});

it('warns about 0 kg for 12 items', () => {
  expect(findDebrisWarnings({ totalWeight: createInput('0') })).toEqual(['lightItems']);
});

it.each([
  ['name', { siteName: 'salt pier' }],
  ['id', { siteName: 'Zoutpier', siteId: draft.site.siteId }],
])('warns about a survey with the same date, time and site %s', (_key, overrides) => {
  expect(findDraftWarnings(draft, [buildSurveyRequest(overrides)], '.')).toEqual([
    'duplicateSurvey',
  ]);
});

it.each([{ startTime: '14:00' }, { date: '2027-01-07' }, { siteName: 'Town Pier' }])(
  'ignores a survey that differs in %j',
  (overrides) => {
    expect(findDraftWarnings(draft, [buildSurveyRequest(overrides)], '.')).toEqual([]);
  },
);
