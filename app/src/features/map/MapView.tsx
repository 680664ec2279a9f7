import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import type { CameraTarget, GestureMessage, MapOverlay } from '../../models/map/mapProtocol';
import { CONTROLS_INSET, MapControls } from './MapControls';
import { MapPlaceholder } from './MapPlaceholder';
import { useMapPage } from './useMapPage';

export interface MapViewProps {
  label: string;
  overlay: MapOverlay;
  /** The camera moves whenever this is a new object. */
  cameraTarget: CameraTarget;
  /** How far other views cover the map's top and bottom edges. */
  topInset?: number;
  bottomInset?: number;
  hasControls?: boolean;
  /** Buttons below the zoom buttons. */
  children?: ReactNode;
  /** Offered while the map is taking too long to open. */
  timeoutAction?: ReactNode;
  onGesture?: (message: GestureMessage) => void;
  onFailure?: () => void;
  /** Handles a terminated renderer, which is otherwise a failure. */
  onTerminate?: () => void;
}

/** The offline map. It fills its parent. */
export function MapView({
  label,
  overlay,
  cameraTarget,
  topInset = 0,
  bottomInset = 0,
  hasControls = false,
  children,
  timeoutAction,
  onGesture,
  onFailure,
  onTerminate,
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const { HtmlView } = useAdapters();
  const { colorScheme } = useTheme();
  const { units, languageTag } = useLocale();
  const { status, hasTimedOut, html, htmlViewRef, postMessage, handleMessage, handleFailure } =
    useMapPage(onGesture);
  const isStarted = status === 'started' || status === 'rendered';

  useEffect(() => {
    if (isStarted) {
      const insets = {
        top: topInset,
        right: hasControls ? CONTROLS_INSET : 0,
        bottom: bottomInset,
      };
      const appearance = { colorScheme, units, languageTag, label, insets };
      postMessage({ type: 'setAppearance', appearance });
    }
  }, [
    isStarted,
    postMessage,
    colorScheme,
    units,
    languageTag,
    label,
    topInset,
    bottomInset,
    hasControls,
  ]);

  useEffect(() => {
    if (isStarted) {
      postMessage({ type: 'moveCamera', target: cameraTarget });
    }
  }, [isStarted, postMessage, cameraTarget]);

  useEffect(() => {
    if (isStarted) {
      postMessage({ type: 'setOverlay', overlay });
    }
  }, [isStarted, postMessage, overlay]);

  const reportFailure = useEffectEvent(() => onFailure?.());
  useEffect(() => {
    if (status === 'failed') {
      reportFailure();
    }
  }, [status]);

  if (status === 'failed') {
    return <MapPlaceholder message={t('site.map.unavailable')} />;
  }
  return (
    <View className="flex-1 overflow-hidden">
      {html !== null && (
        <HtmlView
          ref={htmlViewRef}
          html={html}
          label={label}
          onMessage={handleMessage}
          onFailure={handleFailure}
          onTerminate={onTerminate ?? handleFailure}
        />
      )}
      {status !== 'rendered' && (
        <MapPlaceholder message={hasTimedOut ? t('site.map.slow') : t('site.map.loading')}>
          {hasTimedOut && timeoutAction}
        </MapPlaceholder>
      )}
      {status === 'rendered' && hasControls && (
        <MapControls
          bottomInset={bottomInset}
          onZoom={(zoomDelta) => postMessage({ type: 'changeZoom', zoomDelta })}
        >
          {children}
        </MapControls>
      )}
    </View>
  );
}
