import { listMonthlyItemsPages } from '../../../src/models/impact/monthlyItems';
import { buildSurveyRequest } from '../../support/surveyFactories';

function listPages(dates: string[]) {
  return listMonthlyItemsPages(dates.map((date) => buildSurveyRequest({ date })));
}

it('sums the items of each month and fills the gaps with 0', () => {
  const [page] = listPages(['2027-01-31', '2027-01-01', '2026-11-15']);

  expect(page?.months.map(({ itemCount }) => itemCount)).toEqual([0, 0, 0, 12, 0, 24]);
});

it('adds pages back to the oldest survey', () => {
  expect(listPages(['2027-01-08', '2026-07-31'])).toMatchObject([
    { firstMonthStart: '2026-08-01', lastMonthStart: '2027-01-01' },
    { firstMonthStart: '2026-02-01', lastMonthStart: '2026-07-01' },
  ]);
});

it('returns no page without surveys', () => {
  expect(listPages([])).toEqual([]);
});
