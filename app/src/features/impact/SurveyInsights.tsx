import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useSurveysState } from '../../hooks/useOwnerState';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { rankItemTypes } from '../../models/impact/rankings';
import { isSubmittedRecord } from '../../models/survey/surveyRecord';
import { ItemCountList } from './ItemCountList';
import { MonthlyItemsCard } from './MonthlyItemsCard';
import { SitesCard } from './SitesCard';

const TOP_ITEM_TYPE_COUNT = 5;

/** Computed from the stored Submitted surveys, and recomputed only when those change. */
export const SurveyInsights = memo(function SurveyInsights(): ReactNode {
  const { t } = useTranslation();
  const { isFullyLoaded } = useSurveyStorageState();
  const surveys = useSurveysState(
    useShallow(({ records }) => records.filter(isSubmittedRecord).map(({ survey }) => survey)),
  );
  if (!isFullyLoaded || surveys.length === 0) {
    return null;
  }

  const rankedCounts = rankItemTypes(surveys.flatMap(({ debrisCounts }) => debrisCounts));
  return (
    <>
      {rankedCounts.length > 0 && (
        <>
          <Card>
            <CardHeader title={t('impact.topItemsTitle')} />
            <ItemCountList counts={rankedCounts.slice(0, TOP_ITEM_TYPE_COUNT)} />
          </Card>
          <MonthlyItemsCard surveys={surveys} />
        </>
      )}
      <SitesCard surveys={surveys} />
    </>
  );
});
