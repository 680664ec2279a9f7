import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import surveyLimits from '../../generated/surveyLimits.json';
import { useLocale } from '../../hooks/useLocale';
import { isLargeArea } from '../../models/geometry/area';
import { getSiteAreaM2 } from '../../models/site/measureSite';
import type { SiteEditor } from './useSiteEditor';

/** The error or warning about the site's shape and area, if there is one. */
export function AreaNotice({ editor }: { editor: SiteEditor }): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, formatQuantity } = useLocale();
  if (editor.errors.area) {
    return <Notice tone="danger" message={editor.errors.area} />;
  }
  const areaM2 = getSiteAreaM2(editor.site, decimalSeparator);
  if (areaM2 === null || !isLargeArea(areaM2)) {
    return null;
  }
  const limit = formatQuantity(surveyLimits.largeAreaM2, 'area');
  return <Notice tone="warning" message={t('site.largeArea', { limit })} />;
}
