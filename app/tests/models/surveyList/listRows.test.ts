import { buildListRows } from '../../../src/models/surveyList/listRows';
import {
  buildDraftRecord,
  buildSubmittedRecord,
  buildSurveyRequest,
} from '../../support/surveyFactories';

function buildRecord(id: string, date: string) {
  return buildSubmittedRecord({ id, survey: buildSurveyRequest({ date }) });
}

it('inserts one heading before each month', () => {
  const rows = buildListRows([
    buildRecord('a', '2027-01-08'),
    buildRecord('b', '2027-01-01'),
    buildRecord('c', '2026-01-31'),
  ]);

  expect(rows.map(({ key }) => key)).toEqual(['2027-01-01', 'a', 'b', '2026-01-01', 'c']);
});

it('gives drafts no heading', () => {
  const rows = buildListRows([buildDraftRecord(), buildRecord('a', '2027-01-08')]);

  expect(rows.map(({ kind }) => kind)).toEqual(['survey', 'month', 'survey']);
});
