import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { countItemsByMaterial } from '../../../models/survey/surveySummary';
import { MaterialBar } from '../../catalog/MaterialBar';
import { FailureNotice } from '../../sync/FailureNotice';
import { PhotoProgress } from '../../sync/PhotoProgress';
import { ResumeDraftButton } from './ResumeDraftButton';
import { SurveyCardSummary } from './SurveyCardSummary';

export const SurveyCard = memo(function SurveyCard({
  record,
}: {
  record: SurveyRecord;
}): ReactNode {
  return (
    <Card isFlush testID="survey-card">
      <Touchable
        onPress={() => router.navigate(`/surveys/${record.id}`)}
        contentClassName="gap-3 p-3.5"
      >
        <SurveyCardSummary record={record} />
        {record.status === 'uploading' && <PhotoProgress surveyId={record.id} />}
        {record.status === 'submitted' && (
          <MaterialBar counts={countItemsByMaterial(record.survey)} />
        )}
      </Touchable>
      {record.status === 'draft' && <ResumeDraftButton draft={record.draft} />}
      {record.status === 'failed' && (
        <View className="px-3.5 pb-3.5">
          <FailureNotice key={record.nextAttemptAt} record={record} />
        </View>
      )}
    </Card>
  );
});
