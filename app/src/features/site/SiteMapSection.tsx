import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import designTokens from '../../config/designTokens.json';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { EnterByHandButton } from './EnterByHandButton';
import { FullScreenSiteMap } from './FullScreenSiteMap';
import { GeometryTypeControl } from './GeometryTypeControl';
import { SiteMap } from './SiteMap';
import type { SiteEditor } from './useSiteEditor';

// The form's rounded corners cover the bottom of the map.
const FORM_OVERLAP = designTokens.radii.sheet;
const GEOMETRY_CONTROL_INSET = 62;
const MIN_HEIGHT_FOR_CONTROLS = 242;
const READ_ONLY_HEIGHT = 120;
const WINDOW_HEIGHT_FRACTION = 0.36;

interface SiteMapSectionProps {
  editor: SiteEditor;
  onTouchStart: () => void;
  onFailure: () => void;
}

/** The top of the Site step: the choice of geometry type, and the map. */
export function SiteMapSection({
  editor,
  onTouchStart,
  onFailure,
}: SiteMapSectionProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const windowHeight = useWindowDimensions().height;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isEditable = editor.overlay.tool !== 'none';
  const topInset = isCompact ? 0 : GEOMETRY_CONTROL_INSET;
  const uncoveredHeight = isEditable
    ? Math.max(MIN_HEIGHT_FOR_CONTROLS, Math.round(windowHeight * WINDOW_HEIGHT_FRACTION))
    : READ_ONLY_HEIGHT;

  function openFullScreen(): void {
    Keyboard.dismiss();
    editor.camera.retainCamera();
    setIsFullScreen(true);
  }

  function closeFullScreen(): void {
    editor.camera.retainCamera();
    // A site drawn full screen can be larger than the inline map.
    editor.camera.frameSite(editor.site);
    setIsFullScreen(false);
  }

  return (
    <View style={{ marginBottom: -FORM_OVERLAP }}>
      <View className={isCompact ? 'bg-card px-4 py-2' : 'absolute inset-x-4 top-3 z-10'}>
        <GeometryTypeControl editor={editor} />
      </View>
      <View
        pointerEvents={isEditable ? 'auto' : 'none'}
        style={{ height: topInset + uncoveredHeight + FORM_OVERLAP }}
        onTouchStart={onTouchStart}
      >
        <SiteMap
          editor={editor}
          topInset={topInset}
          bottomInset={FORM_OVERLAP}
          hasControls={isEditable}
          timeoutAction={<EnterByHandButton editor={editor} />}
          onGesture={isFullScreen ? undefined : editor.handleGesture}
          onFailure={onFailure}
        >
          <IconButton
            icon={Maximize2}
            label={t('site.map.fullScreen')}
            color="primary"
            onPress={openFullScreen}
          />
        </SiteMap>
      </View>
      {isFullScreen && (
        <FullScreenSiteMap editor={editor} onDismiss={closeFullScreen} onFailure={onFailure} />
      )}
    </View>
  );
}
