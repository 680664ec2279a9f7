import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { FullScreenWindow } from '../map/FullScreenWindow';
import { AreaNotice } from './AreaNotice';
import { MapToolbar } from './MapToolbar';
import { SiteMap } from './SiteMap';
import { SiteSummary } from './SiteSummary';
import type { SiteEditor } from './useSiteEditor';

interface FullScreenSiteMapProps {
  editor: SiteEditor;
  onDismiss: () => void;
  onFailure: () => void;
}

export function FullScreenSiteMap({
  editor,
  onDismiss,
  onFailure,
}: FullScreenSiteMapProps): ReactNode {
  const { t } = useTranslation();
  const [panelHeight, setPanelHeight] = useState(0);
  const footer = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <SiteSummary site={editor.site} />
      </View>
      <Button label={t('common.done')} onPress={onDismiss} className="min-w-28" />
    </View>
  );

  return (
    <FullScreenWindow title={t('site.map.title')} footer={footer} onDismiss={onDismiss}>
      <SiteMap
        hasControls
        editor={editor}
        bottomInset={panelHeight}
        onGesture={editor.handleGesture}
        onFailure={onFailure}
      />
      {/* Over the map, so that a notice does not resize it and shift the site under the finger. */}
      <View
        className="absolute inset-x-0 bottom-0 max-h-[45%] rounded-t-sheet bg-card"
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 py-3">
          <MapToolbar editor={editor} />
          <AreaNotice editor={editor} />
        </ScrollView>
      </View>
    </FullScreenWindow>
  );
}
