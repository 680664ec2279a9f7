import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { useLocale } from '../../../hooks/useLocale';
import { formatPosition } from '../../../models/site/formatPosition';
import type { SurveyDetails } from '../../../models/surveyList/surveyDetails';
import { useFormatDuration } from '../../dive/useFormatDuration';
import { ENVIRONMENT_ICONS } from '../../site/environmentIcons';
import { FactRow } from './FactRow';

export function DiveDetailsCard({ details }: { details: SurveyDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatQuantityValue, formatTime } = useLocale();
  const formatDuration = useFormatDuration();
  const { durationMin, minDepthM, maxDepthM, participants, environment, position } = details;

  const duration = durationMin === null ? null : formatDuration(durationMin);
  const effort =
    durationMin === null || participants === 1 ? null : formatDuration(durationMin * participants);
  const depthRange =
    minDepthM === null || maxDepthM === null
      ? null
      : t('surveys.dive.depthRange', {
          minDepth: formatQuantityValue(minDepthM, 'length'),
          maxDepth: formatQuantity(maxDepthM, 'length'),
        });

  return (
    <Card>
      <CardHeader title={t('surveys.dive.title')} />
      <FactRow
        icon={Clock}
        label={t('surveys.dive.startTime')}
        value={formatTime(details.startTime)}
      />
      <FactRow icon={Timer} label={t('surveys.dive.duration')} value={duration} />
      <FactRow icon={ArrowDownToLine} label={t('surveys.dive.depth')} value={depthRange} />
      <FactRow
        icon={Users}
        label={t('surveys.dive.participants')}
        value={formatNumber(participants)}
      />
      <FactRow icon={Hourglass} label={t('surveys.dive.effort')} value={effort} />
      <FactRow icon={MapPin} label={t('surveys.dive.site')} value={details.siteName || null} />
      {environment && (
        <FactRow
          icon={ENVIRONMENT_ICONS[environment]}
          label={t('surveys.dive.environment')}
          value={t(`site.environments.${environment}`)}
        />
      )}
      <FactRow
        icon={LocateFixed}
        label={t('surveys.dive.position')}
        value={position && formatPosition(position)}
      />
    </Card>
  );
}
