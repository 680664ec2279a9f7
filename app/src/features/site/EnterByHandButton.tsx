import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { SiteEditor } from './useSiteEditor';

/** Offers the one geometry type that needs no map. */
export function EnterByHandButton({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  if (editor.site.geometryType === 'manual') {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon={PencilLine}
      label={t('site.map.enterByHand')}
      onPress={() => editor.selectGeometryType('manual')}
    />
  );
}
