import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import type { Position } from '../src/types/api';
import { postPageMessage } from './appChannel';
import { createElement } from './createElement';

// From further out, a pan that happens to start on a handle would move its point by kilometres.
const MIN_DRAG_ZOOM = 13;

/** The draggable handle on each point of the polygon. */
export class PointHandles {
  private readonly markers: Marker[] = [];
  private draggedMarker: Marker | null = null;

  constructor(
    private readonly map: MapLibreMap,
    private readonly onDrag: () => void,
  ) {}

  /** Returns points with the one being dragged at the finger, ahead of the app's state. */
  applyDrag(points: Position[]): Position[] {
    return points.map((point, index) =>
      this.markers[index] === this.draggedMarker ? this.draggedMarker.getLngLat() : point,
    );
  }

  renderHandles(points: Position[], selectedIndex: number | null): void {
    this.markers.splice(points.length).forEach((marker) => marker.remove());
    points.forEach((point, index) => {
      const marker = (this.markers[index] ??= this.addMarker(point, index));
      marker.setLngLat(point).setDraggable(this.map.getZoom() >= MIN_DRAG_ZOOM);
      marker.getElement().classList.toggle('selected', index === selectedIndex);
    });
  }

  private addMarker(point: Position, index: number): Marker {
    const element = createElement('point-handle');
    const marker = new Marker({ element, draggable: true, subpixelPositioning: true });
    marker.on('click', () => postPageMessage({ type: 'pointSelected', index }));
    marker.on('drag', () => {
      this.draggedMarker = marker;
      this.onDrag();
      postPageMessage({ type: 'pointDragged', index, position: marker.getLngLat() });
    });
    marker.on('dragend', () => {
      this.draggedMarker = null;
      postPageMessage({ type: 'pointDropped', index, position: marker.getLngLat() });
    });
    return marker.setLngLat(point).addTo(this.map);
  }
}
