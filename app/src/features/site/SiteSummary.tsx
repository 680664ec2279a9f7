import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { getSiteAreaM2 } from '../../models/site/measureSite';
import type { SiteDraft } from '../../models/site/siteDraft';
import { getUnitSymbol } from '../../models/units';
import { StepSummary } from '../wizard/StepSummary';

/** The live area, for the footer. */
export function SiteSummary({ site }: { site: SiteDraft }): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, units, formatQuantity } = useLocale();
  const areaM2 = getSiteAreaM2(site, decimalSeparator);
  const pointCount = site.geometryType === 'polygon' ? site.polygon.length : 0;
  const value =
    areaM2 === null
      ? t('site.summary.noArea', { unit: getUnitSymbol('area', units) })
      : formatQuantity(areaM2, 'area');
  const caption =
    pointCount > 0
      ? t('site.summary.areaWithPoints', { count: pointCount })
      : t('site.summary.area');
  return <StepSummary value={value} caption={caption} />;
}
