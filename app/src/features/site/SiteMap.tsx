import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MapView, type MapViewProps } from '../map/MapView';
import type { SiteEditor } from './useSiteEditor';

interface SiteMapProps extends Omit<MapViewProps, 'label' | 'overlay' | 'cameraTarget'> {
  editor: SiteEditor;
}

/** The map on which the site is edited, inline or full screen. */
export function SiteMap({ editor, children, ...mapViewProps }: SiteMapProps): ReactNode {
  const { t } = useTranslation();
  const { overlay, camera, location } = editor;

  function locateDevice(): void {
    camera.followDevice(location.device);
    location.requestPosition();
  }

  return (
    <MapView
      {...mapViewProps}
      label={t('site.map.label')}
      overlay={overlay}
      cameraTarget={camera.target}
    >
      <IconButton
        icon={location.status === 'denied' ? LocateOff : LocateFixed}
        label={t('site.map.locate')}
        color="primary"
        onPress={locateDevice}
      />
      {children}
    </MapView>
  );
}
