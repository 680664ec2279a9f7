import Pointer from 'lucide-react-native/icons/pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getEditingHint } from '../../models/site/editingHint';
import { LocationNotice } from './LocationNotice';
import type { SiteEditor } from './useSiteEditor';

function PolygonButtons({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const { selectedPointIndex, canUndo, undoEdit, replacePoints, removeSelectedPoint } =
    editor.polygonEditor;
  const hasPoints = editor.site.polygon.length > 0;

  if (selectedPointIndex !== null) {
    return (
      <Button
        variant="tonal"
        size="small"
        label={t('site.map.removePoint')}
        onPress={removeSelectedPoint}
      />
    );
  }
  if (!hasPoints && !canUndo) {
    return null;
  }
  return (
    <View className="flex-row justify-end gap-2">
      <IconButton
        icon={Trash2}
        label={t('site.map.clear')}
        color="primary"
        isDisabled={!hasPoints}
        onPress={() => replacePoints([])}
      />
      <IconButton
        icon={Undo2}
        label={t('site.map.undo')}
        color="primary"
        isDisabled={!canUndo}
        onPress={undoEdit}
      />
    </View>
  );
}

/** The hint for the next map tap, beside the buttons that edit the polygon. */
export function MapToolbar({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { site, camera, location, overlay } = editor;
  const hasSelectedPoint = overlay.selectedPointIndex !== null;
  // After a request by the user, LocationNotice reports the status.
  const zoomHint = location.isRequestedByUser ? 'located' : location.status;
  const hint = camera.isZoomedOut ? zoomHint : getEditingHint(site, hasSelectedPoint);

  if (isCompact && hasSelectedPoint) {
    return <PolygonButtons editor={editor} />;
  }
  return (
    <>
      <View className="flex-row items-start gap-3">
        <View className="min-h-touch flex-1 flex-row items-center gap-2">
          {!isCompact && <Icon icon={camera.isZoomedOut ? ZoomIn : Pointer} size={18} />}
          <AppText variant="subtitle" font="medium" color="muted" className="flex-1">
            {t(`site.hints.${hint}`)}
          </AppText>
        </View>
        {site.geometryType === 'polygon' && <PolygonButtons editor={editor} />}
      </View>
      <LocationNotice location={location} />
    </>
  );
}
