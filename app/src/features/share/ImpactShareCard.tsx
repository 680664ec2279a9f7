import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { useSession } from '../../hooks/useSession';
import type { Impact } from '../../types/api';
import { CardFrame } from './CardFrame';
import { CardMaterials } from './CardMaterials';
import { CardText } from './CardText';

/** Leads with the items removed or, when every survey was debris-free, with the area surveyed. */
export function ImpactShareCard({ impact }: { impact: Impact }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useLocale();
  const name = useSession().profile?.displayName ?? '';
  const { surveys, items, kg, areaM2 } = impact.userTotals;

  const areaText = formatQuantity(areaM2, 'area');
  const weight = { value: formatQuantity(kg, 'weight'), label: t('surveys.statistics.removed') };
  const statistics = [
    { value: formatNumber(surveys), label: t('share.surveys', { count: surveys }) },
    ...(kg > 0 ? [weight] : []),
    items > 0
      ? { value: areaText, label: t('surveys.statistics.surveyed') }
      : { value: formatNumber(0), label: t('surveys.statistics.items', { count: 0 }) },
  ];
  const { lead, figure, caption } =
    items > 0
      ? {
          lead: t('share.hasRemoved', { name }),
          figure: formatNumber(items),
          caption: t('share.itemsFromOcean', { count: items }),
        }
      : {
          lead: t('share.hasSurveyed', { name }),
          figure: areaText,
          caption: t('share.foundNoDebris'),
        };

  return (
    <CardFrame statistics={statistics}>
      <CardText text={lead} color="pale" maxFontSize={26} lineCount={2} />
      <CardText text={figure} font="extrabold" maxFontSize={124} />
      <CardText text={caption} font="bold" maxFontSize={32} />
      {items > 0 && <CardMaterials counts={impact.byMaterial} />}
    </CardFrame>
  );
}
