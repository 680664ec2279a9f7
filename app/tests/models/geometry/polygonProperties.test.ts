import fc from 'fast-check';
import { findIntersectingEdges } from '../../../src/models/geometry/intersections';
import { calculateCentroid, calculatePolygonAreaM2 } from '../../../src/models/geometry/polygon';
import {
  calculateDistanceM,
  normalizePosition,
  offsetPosition,
} from '../../../src/models/geometry/position';
import type { Position } from '../../../src/types/api';
import { buildRectangle } from '../../support/siteFactories';

fc.configureGlobal({ seed: 20270109, numRuns: 300 });

const createNumberArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

const centerArbitrary = fc.record({
  lat: createNumberArbitrary(-80, 80),
  lng: fc.oneof(fc.constant(180), createNumberArbitrary(-180, 180)),
});
const lengthArbitrary = createNumberArbitrary(10, 500);

/** A polygon whose points are in order of angle around its centre is simple. */
function buildStarPolygon(center: Position, radiiM: number[]) {
  return radiiM.map((radiusM, index) => {
    const angle = (2 * Math.PI * index) / radiiM.length;
    return normalizePosition(
      offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
    );
  });
}

const simplePolygonArbitrary = fc
  .tuple(centerArbitrary, fc.array(lengthArbitrary, { minLength: 3, maxLength: 30 }))
  .map(([center, radiiM]) => buildStarPolygon(center, radiiM));

const rectangleArbitrary = fc
  .record({ center: centerArbitrary, widthM: lengthArbitrary, heightM: lengthArbitrary })
  .map((size) => ({ ...size, points: buildRectangle(size.center, size.widthM, size.heightM) }));

it('measures a rectangle anywhere as its width times its height', () => {
  fc.assert(
    fc.property(rectangleArbitrary, ({ points, widthM, heightM }) => {
      expect(calculatePolygonAreaM2(points) / (widthM * heightM)).toBeCloseTo(1, 2);
    }),
  );
});

it('returns the same area in either winding', () => {
  fc.assert(
    fc.property(simplePolygonArbitrary, (points) => {
      const reversedPoints = [...points].reverse();
      expect(calculatePolygonAreaM2(reversedPoints)).toBeCloseTo(calculatePolygonAreaM2(points), 2);
    }),
  );
});

it('returns the same area from any starting point', () => {
  fc.assert(
    fc.property(simplePolygonArbitrary, fc.nat(30), (points, startIndex) => {
      const rotatedPoints = [...points.slice(startIndex), ...points.slice(0, startIndex)];
      expect(calculatePolygonAreaM2(rotatedPoints)).toBeCloseTo(calculatePolygonAreaM2(points), 2);
    }),
  );
});

it('finds no intersection in a simple polygon', () => {
  fc.assert(
    fc.property(simplePolygonArbitrary, (points) => {
      expect(findIntersectingEdges(points)).toEqual([]);
    }),
  );
});

it('finds exactly the two diagonals when two corners of a rectangle are swapped', () => {
  fc.assert(
    fc.property(rectangleArbitrary, ({ points: [first, second, third, fourth] }) => {
      const edges = findIntersectingEdges([first, second, fourth, third]);
      expect(edges.map((edge) => edge.startIndex)).toEqual([1, 3]);
    }),
  );
});

it('puts the centroid of a rectangle at its centre', () => {
  fc.assert(
    fc.property(rectangleArbitrary, ({ points, center }) => {
      expect(calculateDistanceM(calculateCentroid(points)!, center)).toBeLessThan(0.05);
    }),
  );
});
