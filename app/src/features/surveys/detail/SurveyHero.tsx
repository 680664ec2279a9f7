import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatColumns } from '../../../components/StatColumns';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { SurveyStatus } from '../../../models/survey/surveyRecord';
import type { SurveyDetails } from '../../../models/surveyList/surveyDetails';
import { WaveBackdrop } from '../../impact/WaveBackdrop';
import { SurveyMap } from '../../map/SurveyMap';
import { StatusBadge } from '../../sync/StatusBadge';
import { useSurveyStatistics } from '../useSurveyStatistics';
import { SurveyTitle } from './SurveyTitle';

const STATISTIC_COUNT = 3;
const MAP_OVERLAP = 20;

interface SurveyHeroProps {
  details: SurveyDetails;
  status: SurveyStatus;
}

/** The map with the status, and the main figures overlapping its lower edge. */
export function SurveyHero({ details, status }: SurveyHeroProps): ReactNode {
  const statistics = useSurveyStatistics(details).slice(0, STATISTIC_COUNT);
  const isCompact = useIsCompactLayout();
  const { siteName, position, polygon } = details;
  return (
    <>
      {isCompact && <SurveyTitle overview={details} />}
      <View className={position ? 'h-56' : 'h-20'}>
        {position ? (
          <SurveyMap site={{ siteName, position, polygon }} bottomInset={MAP_OVERLAP} />
        ) : (
          <WaveBackdrop />
        )}
        <View pointerEvents="none" className="absolute right-4 top-3">
          <StatusBadge status={status} />
        </View>
      </View>
      <View className="px-4" style={{ marginTop: -MAP_OVERLAP }}>
        <StatColumns statistics={statistics} />
      </View>
    </>
  );
}
