import { getTexts, removePluralSuffix } from '../support/localeTexts';
import { collectSourceStrings, NUMBER_PLACEHOLDER } from '../support/sourceStrings';

const NUMERIC_NAME_PATTERN = /(?<=\.)\d+$/;

it('has no English key that the source does not use', () => {
  const sourceStrings = collectSourceStrings();

  const unusedKeys = Object.keys(getTexts('en'))
    .map(removePluralSuffix)
    .filter((key) => !sourceStrings.has(key.replace(NUMERIC_NAME_PATTERN, NUMBER_PLACEHOLDER)));

  expect(unusedKeys).toEqual([]);
});
