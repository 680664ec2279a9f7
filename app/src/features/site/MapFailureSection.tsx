import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { EnterByHandButton } from './EnterByHandButton';
import { GeometryTypeControl } from './GeometryTypeControl';
import type { SiteEditor } from './useSiteEditor';

interface MapFailureSectionProps {
  editor: SiteEditor;
  onRetry: () => void;
}

/** Replaces SiteMapSection after the map has failed. */
export function MapFailureSection({ editor, onRetry }: MapFailureSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-4 py-3">
      <GeometryTypeControl editor={editor} />
      <Notice
        tone="warning"
        message={t('site.map.failed')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
      <EnterByHandButton editor={editor} />
    </View>
  );
}
