import itemTypes from '../../../src/generated/itemTypes.json';
import { listMostFoundItemTypeIds } from '../../../src/models/catalog/mostFound';

it('lists exactly the common types for a new user', () => {
  const commonIds = itemTypes.filter(({ isCommon }) => isCommon).map(({ id }) => id);
  expect(listMostFoundItemTypeIds([]).sort()).toEqual(commonIds.sort());
});

it('appends logged types by descending total', () => {
  const itemTypeIds = listMostFoundItemTypeIds([
    { itemTypeId: 'straw', count: 3, otherLabel: null },
    { itemTypeId: 'tyre', count: 2, otherLabel: null },
    { itemTypeId: 'tyre', count: 2, otherLabel: null },
  ]);
  expect(itemTypeIds.slice(12)).toEqual(['tyre', 'straw']);
});

it('omits other_item', () => {
  expect(
    listMostFoundItemTypeIds([{ itemTypeId: 'other_item', count: 1, otherLabel: 'Kettle' }]),
  ).not.toContain('other_item');
});
