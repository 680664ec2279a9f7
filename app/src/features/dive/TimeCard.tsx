import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { DateTimeFields } from './DateTimeFields';
import { useDiveForm } from './useDiveForm';

const MAX_TEXT_LENGTH = 10;

export function TimeCard(): ReactNode {
  const { t } = useTranslation();
  const { dive, updateDive, getFieldError } = useDiveForm();
  return (
    <Card>
      <FieldAnchor fields={['date']}>
        <DateTimeFields />
      </FieldAnchor>
      <FieldAnchor fields={['duration']}>
        <TextField
          label={t('dive.fields.duration')}
          icon={Timer}
          suffix={t('dive.minuteSymbol')}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          value={dive.durationText}
          error={getFieldError('duration')}
          onChangeText={(durationText) => updateDive({ durationText })}
        />
      </FieldAnchor>
    </Card>
  );
}
