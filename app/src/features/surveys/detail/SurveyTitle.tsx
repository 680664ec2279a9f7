import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { SurveyOverview } from '../../../models/surveyList/surveyOverview';
import { useSurveyTitles } from '../useSurveyTitles';

/** The title in the scrolling body, for the compact layout, whose header has no room for it. */
export function SurveyTitle({ overview }: { overview: SurveyOverview }): ReactNode {
  const { title, subtitle } = useSurveyTitles(overview, 'full');
  return (
    <View className="bg-card px-4 py-3">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="caption" color="muted">
        {subtitle}
      </AppText>
    </View>
  );
}
