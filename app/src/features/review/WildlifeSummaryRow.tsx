import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWildlifeText } from '../wildlife/useWildlifeText';
import { useDraft } from '../wizard/useDraft';
import { SummaryRow } from './SummaryRow';
import { SummaryText } from './SummaryText';

export function WildlifeSummaryRow(): ReactNode {
  const { t } = useTranslation();
  const getWildlifeText = useWildlifeText();
  const records = useDraft((draft) => draft.wildlifeRecords);
  return (
    <SummaryRow step="wildlife" icon={Turtle}>
      {records.length === 0 && (
        <SummaryText title={t('review.noWildlife')} facts={[t('review.noWildlifeCaption')]} />
      )}
      {records.map((record) => {
        const { title, subtitle } = getWildlifeText(record);
        return <SummaryText key={record.id} title={title} facts={[subtitle]} />;
      })}
    </SummaryRow>
  );
}
