import { rankItemTypes, rankMaterials } from '../../../src/models/impact/rankings';
import { countItemsByMaterial } from '../../../src/models/survey/surveySummary';

it('ranks the materials that have items, with their percentages', () => {
  const counts = { ...countItemsByMaterial({ debrisCounts: [] }), plastic: 1, glass: 2 };

  expect(rankMaterials(counts)).toEqual([
    { material: 'glass', count: 2, percent: 67 },
    { material: 'plastic', count: 1, percent: 33 },
  ]);
});

it('sums the counts of one item type before ranking', () => {
  const ranking = rankItemTypes([
    { itemTypeId: 'plastic_bag', count: 5, otherLabel: null },
    { itemTypeId: 'other_item', count: 3, otherLabel: 'Doll' },
    { itemTypeId: 'other_item', count: 4, otherLabel: 'Drone' },
  ]);

  expect(ranking).toEqual([
    { itemTypeId: 'other_item', count: 7, otherLabel: null },
    { itemTypeId: 'plastic_bag', count: 5, otherLabel: null },
  ]);
});
