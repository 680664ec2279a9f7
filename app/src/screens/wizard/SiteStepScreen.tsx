import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AreaNotice } from '../../features/site/AreaNotice';
import { ManualFields } from '../../features/site/ManualFields';
import { MapFailureSection } from '../../features/site/MapFailureSection';
import { MapToolbar } from '../../features/site/MapToolbar';
import { SiteDetailFields } from '../../features/site/SiteDetailFields';
import { SiteMapSection } from '../../features/site/SiteMapSection';
import { SiteSummary } from '../../features/site/SiteSummary';
import { TransectFields } from '../../features/site/TransectFields';
import { useSiteEditor } from '../../features/site/useSiteEditor';
import { FieldAnchor } from '../../features/wizard/FieldAnchor';
import { StepScreen } from '../../features/wizard/StepScreen';
import { StepScrollView } from '../../features/wizard/StepScrollView';

export function SiteStepScreen(): ReactNode {
  const editor = useSiteEditor();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [isMapTouched, setIsMapTouched] = useState(false);
  const { geometryType } = editor.site;

  function retryMap(): void {
    editor.camera.retainCamera();
    setHasMapFailed(false);
  }

  // Called for any touch in the form: a touch whose target has unmounted reports no end.
  function unlockScroll(): void {
    setIsMapTouched(false);
  }

  return (
    <StepScreen step="site" summary={<SiteSummary site={editor.site} />}>
      <StepScrollView
        isFlush
        bounces={false}
        scrollEnabled={hasMapFailed || !isMapTouched}
        onTouchEnd={unlockScroll}
        onTouchCancel={unlockScroll}
      >
        <FieldAnchor fields={['area', 'transectPosition']}>
          {hasMapFailed ? (
            <MapFailureSection editor={editor} onRetry={retryMap} />
          ) : (
            <SiteMapSection
              editor={editor}
              onTouchStart={() => setIsMapTouched(true)}
              onFailure={() => setHasMapFailed(true)}
            />
          )}
        </FieldAnchor>
        <View className="grow gap-3 rounded-t-sheet bg-card px-4 pb-4 pt-3">
          {geometryType !== 'manual' && !hasMapFailed && <MapToolbar editor={editor} />}
          {geometryType === 'transect' && <TransectFields editor={editor} />}
          {geometryType === 'manual' && <ManualFields editor={editor} />}
          <AreaNotice editor={editor} />
          <SiteDetailFields editor={editor} />
        </View>
      </StepScrollView>
    </StepScreen>
  );
}
