import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { getSiteAreaM2 } from '../../models/site/measureSite';
import { useDraft } from '../wizard/useDraft';
import { SummaryRow } from './SummaryRow';
import { SummaryText } from './SummaryText';

export function SiteSummaryRow(): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, formatQuantity } = useLocale();
  const site = useDraft((draft) => draft.site);
  const areaM2 = getSiteAreaM2(site, decimalSeparator);
  const name = site.name.trim() || t('review.unnamedSite');
  const country = site.country && t(`countries.${site.country}`);
  const facts = [
    site.environment && t(`site.environments.${site.environment}`),
    areaM2 !== null && formatQuantity(areaM2, 'area'),
  ];
  return (
    <SummaryRow step="site" icon={MapPin}>
      <SummaryText
        title={country ? t('review.siteInCountry', { name, country }) : name}
        facts={facts}
      />
    </SummaryRow>
  );
}
