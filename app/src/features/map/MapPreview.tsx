import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { FullScreenWindow } from './FullScreenWindow';
import { MapView, type MapViewProps } from './MapView';

// Bounds the reloads of a page that itself crashes its renderer.
const MAX_RELOAD_COUNT = 5;

interface MapPreviewProps extends Pick<MapViewProps, 'overlay' | 'cameraTarget' | 'bottomInset'> {
  title: string;
  subtitle?: string;
}

/** A map that ignores gestures, so that its parent scrolls. A tap opens it full screen. */
export function MapPreview({
  title,
  subtitle,
  bottomInset,
  ...mapProps
}: MapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const label = t('site.map.labelWithTitle', { title });

  return (
    <View className="flex-1">
      <View pointerEvents="none" className="flex-1">
        <MapView
          key={reloadCount}
          {...mapProps}
          label={label}
          bottomInset={bottomInset}
          onTerminate={
            reloadCount < MAX_RELOAD_COUNT ? () => setReloadCount(reloadCount + 1) : undefined
          }
        />
      </View>
      <Touchable
        isStretched
        aria-label={t('site.map.fullScreen')}
        onPress={() => setIsFullScreen(true)}
        className="absolute inset-0"
        contentClassName="items-start p-3"
      >
        <View className="h-9 w-9 items-center justify-center rounded-full border border-border bg-card">
          <Icon icon={Maximize2} size={16} />
        </View>
      </Touchable>
      {isFullScreen && (
        <FullScreenWindow
          title={title}
          subtitle={subtitle}
          onDismiss={() => setIsFullScreen(false)}
        >
          <MapView {...mapProps} hasControls label={label} bottomInset={insets.bottom} />
        </FullScreenWindow>
      )}
    </View>
  );
}
