import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../hooks/useLocale';
import { calculateDistanceM } from '../../models/geometry/position';
import { formatDistance } from '../../models/map/mapScale';
import { formatPosition } from '../../models/site/formatPosition';
import { getSitePosition } from '../../models/site/measureSite';
import { isAtPastSite } from '../../models/site/pastSites';
import type { SiteDraft } from '../../models/site/siteDraft';

function IconLine({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color="muted" size={15} />
      <AppText variant="caption" color="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** The position that will be stored, and whether it still counts as the past site. */
export function SitePositionLines({ site }: { site: SiteDraft }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const position = getSitePosition(site);
  if (!position) {
    return null;
  }
  const { pastSite } = site;
  const isRepeat = isAtPastSite(site, position);

  return (
    <View className="gap-1.5">
      <IconLine icon={MapPin} text={formatPosition(position)} />
      {pastSite && isRepeat && (
        <IconLine icon={History} text={t('site.pastSites.repeat', { name: pastSite.name })} />
      )}
      {pastSite && !isRepeat && (
        <IconLine
          icon={MapPinPlus}
          text={t('site.pastSites.moved', {
            name: pastSite.name,
            distance: formatDistance(calculateDistanceM(pastSite.position, position), locale),
          })}
        />
      )}
    </View>
  );
}
