import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PARTICIPANT_RANGE } from '../../models/draft/validateDive';
import { CountRow } from '../forms/CountRow';
import { useDiveForm } from './useDiveForm';

export function ParticipantsCard(): ReactNode {
  const { t } = useTranslation();
  const { dive, updateDive } = useDiveForm();
  return (
    <Card isFlush className="px-1 py-2">
      <CountRow
        leading={<IconTile icon={UsersRound} />}
        label={t('dive.fields.participants')}
        name={t('dive.fields.participants')}
        detail={t('dive.participantsHint')}
        value={dive.participants}
        {...PARTICIPANT_RANGE}
        onChange={(participants) => updateDive({ participants })}
      />
    </Card>
  );
}
