import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { createFormatters, type Formatters } from '../src/lib/formatters';
import {
  EMPTY_OVERLAY,
  type AppMessage,
  type MapAppearance,
  type MapOverlay,
} from '../src/models/map/mapProtocol';
import { postPageMessage } from './appChannel';
import { CameraController } from './CameraController';
import { createElement } from './createElement';
import { createMap } from './createMap';
import { EdgeLabels } from './EdgeLabels';
import { handleTap } from './handleTap';
import { listMapColors } from './mapColors';
import { createDeviceFeatures, createPolygonFeatures, createSiteFeatures } from './overlayFeatures';
import { setSourceFeatures } from './overlayLayers';
import { PointHandles } from './PointHandles';
import { renderScale } from './scale';

const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames';

/** Draws the state that the app sends. The app owns the site: the page only reports gestures. */
export class MapController {
  private readonly map: MapLibreMap;
  private readonly camera: CameraController;
  private readonly pointHandles: PointHandles;
  private readonly edgeLabels: EdgeLabels;
  private readonly pin = new Marker({ element: createElement('pin'), anchor: 'bottom' });
  private readonly scaleBar = createElement('scale-bar');
  private formatters: Formatters;
  private overlay: MapOverlay = EMPTY_OVERLAY;
  private isStyleLoaded = false;

  constructor(private appearance: MapAppearance) {
    const map = createMap(appearance);
    this.map = map;
    this.formatters = createFormatters(appearance.languageTag, appearance.units);
    this.camera = new CameraController(map, appearance.insets);
    this.pointHandles = new PointHandles(map, () => this.renderPolygon());
    this.edgeLabels = new EdgeLabels(map);
    document.body.append(this.scaleBar, createElement('attribution', ATTRIBUTION));

    map.on('style.load', () => {
      this.isStyleLoaded = true;
      this.renderState();
    });
    // A phone can drop the context in the background. The map then has no style until it is restored.
    map.on('webglcontextlost', () => {
      this.isStyleLoaded = false;
    });
    map.on('load', () => postPageMessage({ type: 'rendered' }));
    map.on('error', ({ error }) => reportError(error));
    map.on('click', (event) => handleTap(map, event, this.overlay));
    map.on('move', () => renderScale(map, this.scaleBar, this.formatters));
    map.on('zoom', () => this.renderPolygon());
    this.pin.on('dragend', () =>
      postPageMessage({ type: 'pinPlaced', position: this.pin.getLngLat() }),
    );
  }

  handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'setAppearance':
        this.appearance = message.appearance;
        this.formatters = createFormatters(this.appearance.languageTag, this.appearance.units);
        this.camera.setInsets(this.appearance.insets);
        return this.renderState();
      case 'setOverlay':
        this.overlay = message.overlay;
        return this.renderState();
      case 'moveCamera':
        return this.camera.moveCamera(message.target);
      case 'changeZoom':
        return this.camera.changeZoom(message.zoomDelta);
    }
  }

  private renderState(): void {
    if (!this.isStyleLoaded) {
      return;
    }
    this.renderAppearance();
    this.renderPolygon();
    this.renderPin();
    renderScale(this.map, this.scaleBar, this.formatters);
    setSourceFeatures(this.map, 'device', createDeviceFeatures(this.overlay.device));
    setSourceFeatures(this.map, 'sites', createSiteFeatures(this.overlay.sites));
    // While editing, two quick taps are two points.
    if (this.overlay.tool === 'none') {
      this.map.doubleClickZoom.enable();
    } else {
      this.map.doubleClickZoom.disable();
    }
  }

  private renderAppearance(): void {
    const root = document.documentElement;
    for (const [name, color] of listMapColors(this.appearance)) {
      this.map.setGlobalStateProperty(name, color);
      root.style.setProperty(`--${name}`, color);
    }
    root.style.setProperty('--bottomInset', `${this.appearance.insets.bottom}px`);
    root.lang = this.appearance.languageTag;
    this.map.getCanvas().setAttribute('aria-label', this.appearance.label);
  }

  private renderPolygon(): void {
    const points = this.pointHandles.applyDrag(this.overlay.polygon);
    const editablePoints = this.overlay.tool === 'polygon' ? points : [];
    setSourceFeatures(this.map, 'polygon', createPolygonFeatures(points));
    this.pointHandles.renderHandles(editablePoints, this.overlay.selectedPointIndex);
    this.edgeLabels.renderLabels(editablePoints, this.formatters);
  }

  private renderPin(): void {
    if (!this.overlay.pin) {
      this.pin.remove();
      return;
    }
    this.pin.setLngLat(this.overlay.pin).setDraggable(this.overlay.tool === 'pin');
    // Adding it again would abort a drag.
    if (!this.pin.getElement().isConnected) {
      this.pin.addTo(this.map);
    }
  }
}
