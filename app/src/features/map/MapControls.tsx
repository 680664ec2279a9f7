import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

/** How much of the map's right edge a framed site stays clear of, beyond its usual margin. */
export const CONTROLS_INSET = 48;
const ATTRIBUTION_HEIGHT = 22;

const ZOOM_BUTTONS = [
  { labelKey: 'site.map.zoomIn', icon: Plus, zoomDelta: 1 },
  { labelKey: 'site.map.zoomOut', icon: Minus, zoomDelta: -1 },
] as const;

interface MapControlsProps {
  bottomInset: number;
  onZoom: (zoomDelta: number) => void;
  children: ReactNode;
}

/** The buttons at the map's right edge. The zoom buttons replace a pinch, which takes two hands. */
export function MapControls({ bottomInset, onZoom, children }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute right-4 gap-2" style={{ bottom: bottomInset + ATTRIBUTION_HEIGHT }}>
      <View className="overflow-hidden rounded-full bg-card">
        {ZOOM_BUTTONS.map(({ labelKey, icon, zoomDelta }) => (
          <Touchable
            key={labelKey}
            aria-label={t(labelKey)}
            onPress={() => onZoom(zoomDelta)}
            contentClassName="h-touch w-touch items-center justify-center"
          >
            <Icon icon={icon} />
          </Touchable>
        ))}
        <View pointerEvents="none" className="absolute inset-0 rounded-full border border-border" />
      </View>
      {children}
    </View>
  );
}
