import { calculateBounds } from '../../../src/models/geometry/bounds';
import { calculateDistanceM, normalizePosition } from '../../../src/models/geometry/position';

it.each([
  [538.4, 178.4],
  [-181, 179],
  [180, 180],
  [-68.2837, -68.2837],
])('normalizes longitude %d to %d', (lng, expectedLng) => {
  expect(normalizePosition({ lat: 1, lng })).toEqual({ lat: 1, lng: expectedLng });
});

it('measures the shorter distance across the antimeridian', () => {
  expect(calculateDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111_195,
    0,
  );
});

it('bounds positions on one side of the antimeridian', () => {
  const positions = [
    { lat: 12, lng: -68 },
    { lat: 28, lng: 34 },
  ];

  expect(calculateBounds(positions)).toEqual([-68, 12, 34, 28]);
});

it('bounds Fiji and Samoa across the antimeridian', () => {
  const positions = [
    { lat: -14, lng: -172 },
    { lat: -18, lng: 178 },
  ];

  expect(calculateBounds(positions)).toEqual([178, -18, 188, -14]);
});
