import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { joinFacts } from '../../lib/joinFacts';
import { listDebrisCounts } from '../../models/draft/debrisCounts';
import { getSiteAreaM2 } from '../../models/site/measureSite';
import {
  calculateItemsPer100M2,
  countItems,
  countItemsByMaterial,
} from '../../models/survey/surveySummary';
import { MaterialBar } from '../catalog/MaterialBar';
import { useWeightText } from '../debris/useWeightText';
import { useFormatDensity } from '../surveys/detail/useFormatDensity';
import { useDraft } from '../wizard/useDraft';
import { SummaryRow } from './SummaryRow';
import { SummaryText } from './SummaryText';

export function DebrisSummaryRow(): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatDensity = useFormatDensity();
  const { site, debris } = useDraft((draft) => draft);
  const weight = useWeightText();

  if (debris.debrisFree) {
    return (
      <SummaryRow step="debris" icon={Sparkles}>
        <SummaryText
          title={t('debris.debrisFree.summary')}
          facts={[t('debris.debrisFree.summaryCaption')]}
        />
      </SummaryRow>
    );
  }
  const survey = {
    debrisCounts: listDebrisCounts(debris),
    areaM2: getSiteAreaM2(site, decimalSeparator) ?? 0,
  };
  const count = countItems(survey);
  const density =
    count > 0 &&
    survey.areaM2 > 0 &&
    t('review.density', { density: formatDensity(calculateItemsPer100M2(survey)) });

  return (
    <>
      <SummaryRow step="debris" icon={Trash2}>
        <SummaryText
          title={joinFacts([t('common.itemCount', { count }), weight])}
          facts={[density]}
        />
      </SummaryRow>
      <MaterialBar counts={countItemsByMaterial(survey)} />
    </>
  );
}
