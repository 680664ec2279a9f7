import { getSiteHistory } from '../../../src/models/surveyList/siteHistory';
import { buildSubmittedRecord, buildSurveyRequest } from '../../support/surveyFactories';

function buildVisit(count: number, { areaM2 = 100, siteId = 'site-id' } = {}) {
  const debrisCounts = [{ itemTypeId: 'plastic_bag' as const, count, otherLabel: null }];
  return buildSubmittedRecord({ survey: buildSurveyRequest({ siteId, areaM2, debrisCounts }) });
}

it('returns null when only another site has the same name', () => {
  const viewed = buildVisit(5);

  expect(getSiteHistory([viewed, buildVisit(5, { siteId: 'other-id' })], viewed)).toBeNull();
});

it('lists the densities oldest first', () => {
  const viewed = buildVisit(10, { areaM2: 400 });

  const history = getSiteHistory([viewed, buildVisit(10)], viewed);

  expect(history?.visits.map(({ itemsPer100M2 }) => itemsPer100M2)).toEqual([10, 2.5]);
});

it('compares the viewed survey with the one before it', () => {
  const viewed = buildVisit(15);

  expect(getSiteHistory([buildVisit(99), viewed, buildVisit(20)], viewed)?.changePercent).toBe(-25);
});

it('gives no percentage after a debris-free survey', () => {
  const viewed = buildVisit(15);

  expect(getSiteHistory([viewed, buildVisit(0)], viewed)?.changePercent).toBeNull();
});

it('keeps the viewed survey among the six visits', () => {
  const viewed = buildVisit(1);
  const newerRecords = [8, 7, 6, 5, 4, 3, 2].map((count) => buildVisit(count));

  const history = getSiteHistory([...newerRecords, viewed], viewed);

  expect(history?.visits.map(({ itemsPer100M2 }) => itemsPer100M2)).toEqual([1, 2, 3, 4, 5, 6]);
});
