import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { TextButton } from '../../../components/TextButton';
import { sortByCount } from '../../../models/impact/rankings';
import { calculateItemsPer100M2, countItemsByMaterial } from '../../../models/survey/surveySummary';
import type { SurveyDetails } from '../../../models/surveyList/surveyDetails';
import { ItemCountList } from '../../impact/ItemCountList';
import { MaterialChart } from '../../impact/MaterialChart';
import { FactRow } from './FactRow';
import { useFormatDensity } from './useFormatDensity';

export function DebrisCard({ details }: { details: SurveyDetails }): ReactNode {
  const { t } = useTranslation();
  const formatDensity = useFormatDensity();
  const [isListOpen, setIsListOpen] = useState(false);
  const { debrisCounts, areaM2 } = details;

  if (debrisCounts.length === 0) {
    return (
      <Card>
        <CardHeader title={t('surveys.debris.title')} />
        <AppText variant="callout" color="muted">
          {t('surveys.debris.noneYet')}
        </AppText>
      </Card>
    );
  }

  const listTitle = t('surveys.debris.showItemTypes', { count: debrisCounts.length });
  const listButton = (
    <TextButton label={listTitle} onPress={() => setIsListOpen(true)} className="-mx-2 -my-2.5" />
  );
  return (
    <Card>
      <CardHeader title={t('surveys.debris.title')} trailing={listButton} />
      <MaterialChart counts={countItemsByMaterial(details)} />
      {areaM2 !== null && areaM2 > 0 && (
        <View className="border-t border-border pt-3">
          <FactRow
            icon={Grid3x3}
            label={t('surveys.debris.density')}
            value={formatDensity(calculateItemsPer100M2({ debrisCounts, areaM2 }))}
          />
        </View>
      )}
      {isListOpen && (
        <BottomSheet title={listTitle} onDismiss={() => setIsListOpen(false)}>
          <ItemCountList counts={sortByCount(debrisCounts)} />
        </BottomSheet>
      )}
    </Card>
  );
}
