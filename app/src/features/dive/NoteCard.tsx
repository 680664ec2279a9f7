import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { useDiveForm } from './useDiveForm';

export function NoteCard(): ReactNode {
  const { t } = useTranslation();
  const { dive, updateDive, getFieldError } = useDiveForm();
  return (
    <Card>
      <FieldAnchor fields={['note']}>
        <TextField
          label={t('dive.optionalNote')}
          placeholder={t('dive.notePlaceholder')}
          multiline
          value={dive.note}
          error={getFieldError('note')}
          onChangeText={(note) => updateDive({ note })}
        />
      </FieldAnchor>
    </Card>
  );
}
