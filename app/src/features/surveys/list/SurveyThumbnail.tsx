import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import type { SurveyOverview } from '../../../models/surveyList/surveyOverview';
import { ENVIRONMENT_ICONS } from '../../site/environmentIcons';

interface SurveyThumbnailProps {
  surveyId: string;
  overview: SurveyOverview;
}

export function SurveyThumbnail({ overview }: SurveyThumbnailProps): ReactNode {
  const { environment } = overview;
  return <IconTile size="large" icon={environment ? ENVIRONMENT_ICONS[environment] : Pencil} />;
}
