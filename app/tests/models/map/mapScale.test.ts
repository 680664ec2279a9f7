import { createFormatters } from '../../../src/lib/formatters';
import { formatDistance, selectScaleLengthM } from '../../../src/models/map/mapScale';

it.each([
  [8.46, 'metric', '8.5\u00a0m'],
  [38.2, 'metric', '38\u00a0m'],
  [1240, 'metric', '1.2\u00a0km'],
  [10, 'imperial', '33\u00a0ft'],
  [4000, 'imperial', '2.5\u00a0mi'],
] as const)('formats %d m in %s units as %s', (distanceM, units, expectedText) => {
  expect(formatDistance(distanceM, createFormatters('en-GB', units))).toBe(expectedText);
});

it.each([
  [7.3, 'metric', 5],
  [29, 'metric', 20],
  [1900, 'metric', 1000],
  [29, 'imperial', 15.24],
  [4000, 'imperial', 3218.688],
] as const)(
  'rounds a scale of %d m in %s units down to %d m',
  (maxLengthM, units, expectedLengthM) => {
    expect(selectScaleLengthM(maxLengthM, units)).toBeCloseTo(expectedLengthM);
  },
);
