import type { CenterZoomBearing, Map as MapLibreMap } from 'maplibre-gl';
import { calculateBounds } from '../src/models/geometry/bounds';
import type { CameraTarget, MapAppearance } from '../src/models/map/mapProtocol';
import { postPageMessage } from './appChannel';

const FRAME_MARGIN_PX = 40;

/** Moves the camera for the app, and reports the moves that the user makes. */
export class CameraController {
  /** Null once the user has touched the map; until then, a resize frames it again. */
  private target: CameraTarget | null = null;

  constructor(
    private readonly map: MapLibreMap,
    private insets: MapAppearance['insets'],
  ) {
    map.on('resize', () => this.frameTarget());
    map.on('moveend', () => {
      const camera = { center: map.getCenter(), zoom: map.getZoom() };
      postPageMessage({ type: 'cameraMoved', camera });
    });
    for (const eventType of ['pointerdown', 'wheel']) {
      map.getContainer().addEventListener(eventType, () => this.startGesture(), { passive: true });
    }
  }

  setInsets(insets: MapAppearance['insets']): void {
    this.insets = insets;
    this.frameTarget();
  }

  moveCamera(target: CameraTarget): void {
    this.target = target;
    this.frameTarget();
  }

  changeZoom(zoomDelta: number): void {
    this.startGesture();
    this.map.zoomTo(this.map.getZoom() + zoomDelta, { duration: 200 });
  }

  private startGesture(): void {
    this.target = null;
    postPageMessage({ type: 'gestureStarted' });
  }

  private frameTarget(): void {
    const camera = this.target && this.calculateCamera(this.target);
    if (camera) {
      // flyTo would read the tiles of every intermediate zoom level.
      this.map.jumpTo(camera);
    }
  }

  private calculateCamera(target: CameraTarget): CenterZoomBearing | undefined {
    if (target.kind === 'camera') {
      return target.camera;
    }
    const { top, right, bottom } = this.insets;
    return this.map.cameraForBounds(calculateBounds(target.positions), {
      maxZoom: target.maxZoom,
      padding: {
        top: top + FRAME_MARGIN_PX,
        right: right + FRAME_MARGIN_PX,
        bottom: bottom + FRAME_MARGIN_PX,
        left: FRAME_MARGIN_PX,
      },
    });
  }
}
