import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../config/theme';
import type { SurveyStatus } from '../../models/survey/surveyRecord';

const STATUS_STYLES: Record<SurveyStatus, { icon: LucideIcon; tone: Tone }> = {
  draft: { icon: Pencil, tone: 'neutral' },
  queued: { icon: Clock, tone: 'warning' },
  uploading: { icon: CloudUpload, tone: 'info' },
  submitted: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

export function StatusBadge({ status }: { status: SurveyStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`sync.states.${status}`)} {...STATUS_STYLES[status]} />;
}
