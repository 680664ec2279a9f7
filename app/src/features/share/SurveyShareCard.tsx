import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { countItems, countItemsByMaterial } from '../../models/survey/surveySummary';
import type { SurveyRequest } from '../../types/api';
import { useSurveyStatistics } from '../surveys/useSurveyStatistics';
import { useSurveyTitles } from '../surveys/useSurveyTitles';
import { CardFrame } from './CardFrame';
import { CardMaterials } from './CardMaterials';
import { CardText } from './CardText';

const STATISTIC_COUNT = 3;

interface SurveyShareCardProps {
  survey: SurveyRequest;
  backdrop?: ReactNode;
}

export function SurveyShareCard({ survey, backdrop }: SurveyShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { title, subtitle } = useSurveyTitles(survey, 'full');
  // The item count is the headline, so it is left out of the statistics.
  const [, ...statistics] = useSurveyStatistics(survey);
  const itemCount = countItems(survey);

  return (
    <CardFrame backdrop={backdrop} statistics={statistics.slice(0, STATISTIC_COUNT)}>
      <CardText text={title} font="bold" maxFontSize={32} lineCount={2} />
      <CardText text={subtitle} color="pale" maxFontSize={20} />
      {survey.debrisFree ? (
        <View className="pt-4">
          <CardText text={t('surveys.debrisFree')} font="extrabold" maxFontSize={84} />
          <CardText text={t('share.nothingFound')} font="bold" maxFontSize={28} />
        </View>
      ) : (
        <>
          <CardText text={formatNumber(itemCount)} font="extrabold" maxFontSize={92} />
          <CardText
            text={t('share.itemsFromOcean', { count: itemCount })}
            font="bold"
            maxFontSize={28}
          />
          <CardMaterials counts={countItemsByMaterial(survey)} />
        </>
      )}
    </CardFrame>
  );
}
