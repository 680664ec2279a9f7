import {
  calculateItemsPer100M2,
  countItems,
  countItemsByMaterial,
} from '../../../src/models/survey/surveySummary';
import { buildSurveyRequest } from '../../support/surveyFactories';

const survey = buildSurveyRequest({
  areaM2: 200,
  debrisCounts: [
    { itemTypeId: 'plastic_bag', count: 12, otherLabel: null },
    { itemTypeId: 'plastic_fragment', count: 8, otherLabel: null },
    { itemTypeId: 'other_item', count: 5, otherLabel: 'Garden gnome' },
  ],
});

it('sums the counts of all item types', () => {
  expect(countItems(survey)).toBe(25);
});

it('groups the counts by material, with 0 for a material that was not found', () => {
  expect(countItemsByMaterial(survey)).toMatchObject({ plastic: 20, other: 5, metal: 0 });
});

it('returns 12.5 items per 100 m² for 25 items on 200 m²', () => {
  expect(calculateItemsPer100M2(survey)).toBe(12.5);
});
