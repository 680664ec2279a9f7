import { offsetPosition } from '../../../src/models/geometry/position';
import { listPastSites, resolveSiteId } from '../../../src/models/site/pastSites';
import { createSiteDraftFromSurvey } from '../../../src/models/site/siteDraft';
import { BONAIRE, KOH_TAO } from '../../support/siteFactories';
import { buildSurveyFields } from '../../support/surveyFactories';

const SURVEYS = [
  buildSurveyFields({
    siteId: 'pier',
    siteName: 'Saltpier',
    position: BONAIRE,
    date: '2026-03-01',
  }),
  buildSurveyFields({ siteId: 'twins', siteName: 'Twins', position: KOH_TAO, date: '2026-12-01' }),
  buildSurveyFields({
    siteId: 'pier',
    siteName: 'Salt Pier',
    position: BONAIRE,
    date: '2026-06-01',
  }),
];

it('lists each site once, by its newest survey, newest first', () => {
  expect(listPastSites(SURVEYS, null)).toMatchObject([
    { survey: { siteName: 'Twins' }, surveyCount: 1, distanceM: null },
    { survey: { siteName: 'Salt Pier' }, surveyCount: 2, distanceM: null },
  ]);
});

it('lists the nearest site first when there is an origin', () => {
  expect(listPastSites(SURVEYS, BONAIRE).map(({ survey }) => survey.siteId)).toEqual([
    'pier',
    'twins',
  ]);
});

it.each([
  [490, 'pier'],
  [510, 'new-site'],
])('gives a past site moved by %d m the siteId %j', (distanceM, expectedSiteId) => {
  const site = createSiteDraftFromSurvey(SURVEYS[0]!, 'new-site', '.');

  expect(resolveSiteId(site, offsetPosition(BONAIRE, 0, distanceM))).toBe(expectedSiteId);
});
