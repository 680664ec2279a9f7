import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { findIntersectingEdges } from '../src/models/geometry/intersections';
import { calculateMeanPosition, listEdges, type Edge } from '../src/models/geometry/polygon';
import { calculateDistanceM } from '../src/models/geometry/position';
import { formatDistance, type DistanceFormat } from '../src/models/map/mapScale';
import type { Position } from '../src/types/api';
import { postPageMessage } from './appChannel';
import { createElement } from './createElement';

// On a shorter edge, the label would cover the handles at its ends.
const MIN_LABELLED_EDGE_PX = 60;

/** The length at the middle of each edge. A tap on it inserts a point there. */
export class EdgeLabels {
  private markers: Marker[] = [];

  constructor(private readonly map: MapLibreMap) {}

  renderLabels(points: Position[], format: DistanceFormat): void {
    // Labels would hide the intersection.
    const intersectingIndexes = findIntersectingEdges(points).map((edge) => edge.startIndex);
    // The ring of two points has the same edge twice.
    const edges = listEdges(points).slice(0, points.length === 2 ? 1 : undefined);
    this.markers.forEach((marker) => marker.remove());
    this.markers = edges
      .filter((edge) => !intersectingIndexes.includes(edge.startIndex) && this.canFitLabel(edge))
      .map((edge) => this.addMarker(edge, format));
  }

  private canFitLabel({ start, end }: Edge): boolean {
    return this.map.project(start).dist(this.map.project(end)) >= MIN_LABELLED_EDGE_PX;
  }

  private addMarker({ startIndex, start, end }: Edge, format: DistanceFormat): Marker {
    const text = formatDistance(calculateDistanceM(start, end), format);
    const position = calculateMeanPosition([start, end]);
    const marker = new Marker({ element: createElement('edge-label', text) });
    marker.on('click', () =>
      postPageMessage({ type: 'pointInserted', index: startIndex + 1, position }),
    );
    return marker.setLngLat(position).addTo(this.map);
  }
}
