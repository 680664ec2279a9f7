import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAdapters } from '../../hooks/useAdapters';
import type { DeviceLocation } from './useDeviceLocation';

/** The status of a position request by the user, until it succeeds. */
export function LocationNotice({ location }: { location: DeviceLocation }): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { status, device, isRequestedByUser } = location;
  if (!isRequestedByUser || status === 'located') {
    return null;
  }
  if (status === 'locating') {
    return !device && <Notice tone="primary" icon={Locate} message={t('site.location.locating')} />;
  }
  const settingsAction = {
    label: t('site.location.openSettings'),
    onPress: (): void => void system.openAppSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      message={t(`site.location.${status}`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
