import { useMemo, type ReactNode } from 'react';
import {
  COAST_ZOOM,
  createBoundsTarget,
  createPolygonTarget,
} from '../../models/map/cameraTargets';
import { EMPTY_OVERLAY } from '../../models/map/mapProtocol';
import { formatPosition } from '../../models/site/formatPosition';
import type { SiteFields } from '../../models/site/siteDraft';
import { MapPreview } from './MapPreview';

interface SurveyMapProps {
  site: Pick<SiteFields, 'siteName' | 'position' | 'polygon'>;
  /** How far another view covers the map's bottom edge. */
  bottomInset?: number;
}

/** Shows a survey's polygon or, when it has none, a pin at its position. */
export function SurveyMap({ site, bottomInset }: SurveyMapProps): ReactNode {
  const { siteName, position, polygon } = site;
  const mapProps = useMemo(
    () =>
      polygon.length > 0
        ? { overlay: { ...EMPTY_OVERLAY, polygon }, cameraTarget: createPolygonTarget(polygon) }
        : {
            overlay: { ...EMPTY_OVERLAY, pin: position },
            cameraTarget: createBoundsTarget([position], COAST_ZOOM),
          },
    [position, polygon],
  );
  return (
    <MapPreview
      {...mapProps}
      title={siteName}
      subtitle={formatPosition(position)}
      bottomInset={bottomInset}
    />
  );
}
