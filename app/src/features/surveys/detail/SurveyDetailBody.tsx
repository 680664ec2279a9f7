import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import {
  isValidatedRecord,
  isWaitingToSend,
  type SurveyRecord,
} from '../../../models/survey/surveyRecord';
import { getSurveyDetails } from '../../../models/surveyList/surveyDetails';
import { PhotoGallery } from '../../photos/PhotoGallery';
import { WildlifeRecordList } from '../../wildlife/WildlifeRecordList';
import { useValidationContext } from '../../wizard/useValidationContext';
import { DebrisCard } from './DebrisCard';
import { DebrisFreeCard } from './DebrisFreeCard';
import { DiveDetailsCard } from './DiveDetailsCard';
import { SendingState } from './SendingState';
import { SiteHistoryCard } from './SiteHistoryCard';
import { SurveyHero } from './SurveyHero';

export function SurveyDetailBody({ record }: { record: SurveyRecord }): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, today } = useValidationContext();
  // The map moves its camera whenever the position's identity changes.
  const details = useMemo(
    () => getSurveyDetails(record, { decimalSeparator, today }),
    [record, decimalSeparator, today],
  );

  return (
    <ScreenScrollView isFlush testID="survey-detail">
      <SurveyHero details={details} status={record.status} />
      <View className="gap-3 px-4 pb-4 pt-3">
        {isWaitingToSend(record) && <SendingState record={record} />}
        {details.debrisFree ? <DebrisFreeCard /> : <DebrisCard details={details} />}
        {details.wildlifeRecords.length > 0 && (
          <WildlifeRecordList records={details.wildlifeRecords} />
        )}
        {details.photoIds.length > 0 && (
          <Card>
            <CardHeader title={t('photos.title')} />
            <PhotoGallery surveyId={record.id} photoIds={details.photoIds} />
          </Card>
        )}
        {details.note !== '' && (
          <Card>
            <CardHeader title={t('surveys.noteTitle')} />
            <AppText selectable variant="callout">
              {details.note}
            </AppText>
          </Card>
        )}
        <DiveDetailsCard details={details} />
        {isValidatedRecord(record) && <SiteHistoryCard record={record} />}
      </View>
    </ScreenScrollView>
  );
}
