import { useMemo, useRef, useState } from 'react';
import {
  COAST_ZOOM,
  createBoundsTarget,
  createDeviceTarget,
  createPolygonTarget,
  MIN_EDITING_ZOOM,
  SITE_ZOOM,
  WORLD_TARGET,
} from '../../models/map/cameraTargets';
import type {
  Camera,
  CameraTarget,
  DeviceMarker,
  GestureMessage,
} from '../../models/map/mapProtocol';
import { getSitePosition } from '../../models/site/measureSite';
import type { SiteDraft } from '../../models/site/siteDraft';

export interface SiteCamera {
  target: CameraTarget;
  /** True while a tap zooms in instead of editing. */
  isZoomedOut: boolean;
  handleGesture: (message: GestureMessage) => void;
  handleLocate: (device: DeviceMarker) => void;
  /** Frames device, and the next position too unless the user touches the map before it arrives. */
  followDevice: (device: DeviceMarker | null) => void;
  /** Frames the first of sites that has a position. */
  frameSite: (...sites: SiteDraft[]) => void;
  /** Makes the current camera the target, so that another map view continues from it. */
  retainCamera: () => void;
}

function createSiteTarget(site: SiteDraft): CameraTarget | null {
  const position = getSitePosition(site);
  if (!position) {
    return null;
  }
  return site.geometryType === 'polygon'
    ? createPolygonTarget(site.polygon)
    : createBoundsTarget([position], SITE_ZOOM);
}

/** Holds the camera target of the Site step's map. */
export function useSiteCamera(site: SiteDraft): SiteCamera {
  const [target, setTarget] = useState(() => createSiteTarget(site) ?? WORLD_TARGET);
  const [isZoomedOut, setIsZoomedOut] = useState(target === WORLD_TARGET);
  const isFollowingDeviceRef = useRef(target === WORLD_TARGET);
  const cameraRef = useRef<Camera>(null);

  // Typed coordinates are shown against the coast, where a wrong hemisphere is obvious.
  const typedPositionTarget = useMemo(() => {
    const position = site.geometryType === 'manual' ? getSitePosition(site) : null;
    return position && createBoundsTarget([position], COAST_ZOOM);
  }, [site]);

  function handleLocate(device: DeviceMarker): void {
    if (isFollowingDeviceRef.current) {
      setTarget(createDeviceTarget(device));
    }
  }

  return {
    target: typedPositionTarget ?? target,
    isZoomedOut,
    handleLocate,
    handleGesture: (message) => {
      if (message.type === 'cameraMoved') {
        cameraRef.current = message.camera;
        setIsZoomedOut(message.camera.zoom < MIN_EDITING_ZOOM);
      } else {
        isFollowingDeviceRef.current = false;
      }
    },
    followDevice: (device) => {
      isFollowingDeviceRef.current = true;
      if (device) {
        handleLocate(device);
      }
    },
    frameSite: (...sites) => {
      const siteTarget = sites.map(createSiteTarget).find(Boolean);
      if (siteTarget) {
        isFollowingDeviceRef.current = false;
        setTarget(siteTarget);
      }
    },
    retainCamera: () => {
      if (cameraRef.current) {
        setTarget({ kind: 'camera', camera: cameraRef.current });
      }
    },
  };
}
