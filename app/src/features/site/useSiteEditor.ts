import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import type { GestureMessage, MapOverlay } from '../../models/map/mapProtocol';
import { getSitePosition } from '../../models/site/measureSite';
import type { PastSite } from '../../models/site/pastSites';
import { applySiteChanges, switchGeometryType } from '../../models/site/siteChanges';
import { createSiteDraftFromSurvey, type SiteDraft } from '../../models/site/siteDraft';
import type { GeometryType } from '../../types/api';
import { useDraft, useUpdateDraft } from '../wizard/useDraft';
import { useDeviceLocation, type DeviceLocation } from './useDeviceLocation';
import { usePastSites } from './usePastSites';
import { usePolygonEditor, type PolygonEditor } from './usePolygonEditor';
import { useSiteCamera, type SiteCamera } from './useSiteCamera';
import type { SiteErrorMessages } from './useSiteErrorMessages';
import { useVisibleSiteErrors } from './useVisibleSiteErrors';

const MAP_TOOLS = { polygon: 'polygon', transect: 'pin', manual: 'none' } as const;
// Keeps the overlay message, which every edit sends, small.
const MAX_MAPPED_SITE_COUNT = 50;

export interface SiteEditor {
  /** The draft's site, with a drag in progress applied. */
  site: SiteDraft;
  errors: SiteErrorMessages;
  overlay: MapOverlay;
  camera: SiteCamera;
  location: DeviceLocation;
  polygonEditor: PolygonEditor;
  pastSites: PastSite[];
  updateSite: (changes: Partial<SiteDraft>) => void;
  handleGesture: (message: GestureMessage) => void;
  selectGeometryType: (geometryType: GeometryType) => void;
  selectPastSite: (pastSite: PastSite) => void;
}

/** Connects the draft's site, the device's position and the map. */
export function useSiteEditor(): SiteEditor {
  const { haptics } = useAdapters();
  const { decimalSeparator } = useLocale();
  const site = useDraft((draft) => draft.site);
  const updateDraft = useUpdateDraft();
  const polygonEditor = usePolygonEditor();
  const camera = useSiteCamera(site);
  const location = useDeviceLocation(camera.handleLocate);
  const { device } = location;
  const { draggedPolygon, selectedPointIndex } = polygonEditor;
  const pastSites = usePastSites(device?.position ?? null);
  const shownSite = draggedPolygon ? { ...site, polygon: draggedPolygon } : site;
  const errors = useVisibleSiteErrors(shownSite);

  const overlay = useMemo((): MapOverlay => {
    const isPolygon = site.geometryType === 'polygon';
    return {
      tool: MAP_TOOLS[site.geometryType],
      polygon: isPolygon ? site.polygon : [],
      selectedPointIndex: isPolygon ? selectedPointIndex : null,
      pin: isPolygon ? null : getSitePosition(site),
      sites: pastSites
        .slice(0, MAX_MAPPED_SITE_COUNT)
        .map(({ survey: { siteName, position } }) => ({ siteName, position })),
      device,
    };
  }, [site, selectedPointIndex, pastSites, device]);

  function updateSite(changes: Partial<SiteDraft>): void {
    updateDraft((draft) => ({ site: applySiteChanges(draft.site, changes) }));
  }

  return {
    site: shownSite,
    errors,
    overlay,
    camera,
    location,
    polygonEditor,
    pastSites,
    updateSite,
    handleGesture: (message) => {
      camera.handleGesture(message);
      polygonEditor.handleGesture(message);
      if (message.type === 'gestureStarted') {
        Keyboard.dismiss();
      } else if (message.type === 'pinPlaced') {
        updateSite({ transectPosition: message.position });
        haptics.playFeedback('tap');
      }
    },
    selectGeometryType: (geometryType) => {
      const switchedSite = switchGeometryType(site, geometryType, decimalSeparator);
      updateDraft(() => ({ site: switchedSite }));
      camera.frameSite(switchedSite, site);
    },
    selectPastSite: ({ survey }) => {
      const filledSite = createSiteDraftFromSurvey(survey, site.siteId, decimalSeparator);
      // Through the editor first, so that Undo restores an outline that this replaces.
      polygonEditor.replacePoints(filledSite.polygon);
      updateDraft(() => ({ site: filledSite }));
      camera.frameSite(filledSite);
    },
  };
}
