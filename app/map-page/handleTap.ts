import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { MIN_EDITING_ZOOM, SITE_ZOOM } from '../src/models/map/cameraTargets';
import type { MapOverlay } from '../src/models/map/mapProtocol';
import { postPageMessage } from './appChannel';

const TAP_ZOOM_DELTA = 3;

/** A tap edits the site or, from too far out to place it, zooms in. */
export function handleTap(map: MapLibreMap, event: MapMouseEvent, overlay: MapOverlay): void {
  const isOnMarker = event.originalEvent.target !== map.getCanvas();
  if (overlay.tool === 'none' || isOnMarker) {
    return;
  }
  if (map.getZoom() < MIN_EDITING_ZOOM) {
    const zoom = map.getZoom() + TAP_ZOOM_DELTA;
    map.easeTo({ center: event.lngLat, zoom: zoom < MIN_EDITING_ZOOM ? zoom : SITE_ZOOM - 1 });
  } else if (overlay.selectedPointIndex !== null) {
    postPageMessage({ type: 'pointSelected', index: null });
  } else {
    const type = overlay.tool === 'pin' ? 'pinPlaced' : 'pointAdded';
    postPageMessage({ type, position: event.lngLat });
  }
}
