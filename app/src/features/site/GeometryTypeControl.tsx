import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { geometryTypeValues } from '../../generated/apiSchema';
import type { SiteEditor } from './useSiteEditor';

export function GeometryTypeControl({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('site.geometryType')}
      options={geometryTypeValues.map((value) => ({
        value,
        label: t(`site.geometryTypes.${value}`),
      }))}
      value={editor.site.geometryType}
      onChange={editor.selectGeometryType}
    />
  );
}
