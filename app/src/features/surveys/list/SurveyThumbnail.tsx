import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { ENVIRONMENT_ICONS } from '../../site/environmentIcons';

/** The survey's first photo or, without one, the icon of its environment. */
export function SurveyThumbnail({ record }: { record: SurveyRecord }): ReactNode {
  if (record.status === 'draft') {
    return <IconTile size="large" icon={Pencil} />;
  }
  const [photoId] = record.survey.photoIds;
  return photoId === undefined ? (
    <IconTile size="large" icon={ENVIRONMENT_ICONS[record.survey.environment]} />
  ) : (
    <View className="h-14 w-14 overflow-hidden rounded-field">
      <PhotoThumbnail surveyId={record.id} photoId={photoId} />
    </View>
  );
}
