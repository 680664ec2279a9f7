import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COAST_ZOOM, createBoundsTarget } from '../../models/map/cameraTargets';
import { EMPTY_OVERLAY, type MapOverlay } from '../../models/map/mapProtocol';
import { MapPreview } from './MapPreview';

/** Shows each site as a named dot, framed so that all are in view. */
export function SitesMap({ sites }: Pick<MapOverlay, 'sites'>): ReactNode {
  const { t } = useTranslation();
  const mapProps = useMemo(() => {
    const positions = sites.map((site) => site.position);
    // The overlay is serialized for the map page, and a site may be a whole survey.
    const markers = sites.map(({ siteName, position }) => ({ siteName, position }));
    return {
      overlay: { ...EMPTY_OVERLAY, sites: markers },
      cameraTarget: createBoundsTarget(positions, COAST_ZOOM),
    };
  }, [sites]);
  return <MapPreview {...mapProps} title={t('site.map.yourSites')} />;
}
