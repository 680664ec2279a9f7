import type { Position } from '../../types/api';
import { calculateCrossProduct, listEdges, type Edge } from './polygon';

function getOrientation({ start, end }: Edge, point: Position): number {
  return Math.sign(calculateCrossProduct(start, end, point));
}

function isBetween(value: number, firstLimit: number, secondLimit: number): boolean {
  return value >= Math.min(firstLimit, secondLimit) && value <= Math.max(firstLimit, secondLimit);
}

function containsPoint(edge: Edge, point: Position): boolean {
  return (
    isBetween(point.lat, edge.start.lat, edge.end.lat) &&
    isBetween(point.lng, edge.start.lng, edge.end.lng) &&
    getOrientation(edge, point) === 0
  );
}

function separatesEndpoints(edge: Edge, otherEdge: Edge): boolean {
  return getOrientation(edge, otherEdge.start) * getOrientation(edge, otherEdge.end) < 0;
}

function hasIntersection(first: Edge, second: Edge): boolean {
  return (
    (separatesEndpoints(first, second) && separatesEndpoints(second, first)) ||
    containsPoint(first, second.start) ||
    containsPoint(first, second.end) ||
    containsPoint(second, first.start) ||
    containsPoint(second, first.end)
  );
}

/** Consecutive edges always share a vertex; they intersect only when one runs back over the other. */
function hasOverlap(edge: Edge, nextEdge: Edge): boolean {
  return containsPoint(edge, nextEdge.end) || containsPoint(nextEdge, edge.start);
}

/** Returns the edges that cross, touch or overlap another edge. A simple polygon has none. */
export function findIntersectingEdges(points: readonly Position[]): Edge[] {
  const edges = listEdges(points);
  if (edges.length < 3) {
    return [];
  }
  return edges.filter((edge, index) =>
    edges.some((otherEdge, otherIndex) => {
      if (otherIndex === (index + 1) % edges.length) {
        return hasOverlap(edge, otherEdge);
      }
      if (index === (otherIndex + 1) % edges.length) {
        return hasOverlap(otherEdge, edge);
      }
      return index !== otherIndex && hasIntersection(edge, otherEdge);
    }),
  );
}
