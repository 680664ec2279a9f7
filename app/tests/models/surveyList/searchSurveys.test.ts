import { createSurveySearch } from '../../../src/models/surveyList/searchSurveys';
import {
  buildDraftRecord,
  buildSubmittedRecord,
  buildSurveyRequest,
} from '../../support/surveyFactories';

const records = [
  buildDraftRecord({ id: 'draft' }),
  buildSubmittedRecord({
    id: 'submitted',
    survey: buildSurveyRequest({
      siteName: 'Playa Piskadó Pier',
      country: 'CW',
      note: 'Ghost net',
    }),
  }),
];

it.each([
  ['', ['draft', 'submitted']],
  ['pier', ['draft', 'submitted']],
  ['  PISKADO ', ['submitted']],
  ['pier salt', ['draft']],
  ['ghost', ['submitted']],
  ['curacao', ['submitted']],
  ['.*', []],
])('finds the records that match "%s"', (query, expectedIds) => {
  const searchSurveys = createSurveySearch(({ country }) => (country === 'CW' ? ['Curaçao'] : []));

  expect(searchSurveys(records, query).map(({ id }) => id)).toEqual(expectedIds);
});

it('indexes no record for an empty query', () => {
  const getLocalizedTerms = jest.fn(() => []);

  createSurveySearch(getLocalizedTerms)(records, '');

  expect(getLocalizedTerms).not.toHaveBeenCalled();
});

it('indexes each record once across queries', () => {
  const getLocalizedTerms = jest.fn(() => []);
  const searchSurveys = createSurveySearch(getLocalizedTerms);

  searchSurveys(records, 's');
  searchSurveys(records, 'sa');

  expect(getLocalizedTerms).toHaveBeenCalledTimes(2);
});
