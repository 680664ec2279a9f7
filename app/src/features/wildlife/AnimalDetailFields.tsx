import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../components/CardHeader';
import { Field } from '../../components/Field';
import { PickerField } from '../../components/PickerField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { wildlifeOutcomeValues, wildlifeStatusValues } from '../../generated/apiSchema';
import { ANIMAL_COUNT_RANGE } from '../../models/wildlife/wildlifeRecord';
import type { WildlifeRecord } from '../../types/api';
import { ITEM_ICONS } from '../catalog/itemIcons';
import { useCatalog } from '../catalog/useCatalog';
import { CountStepper } from '../forms/CountStepper';
import { EntanglingItemSheet } from './EntanglingItemSheet';

const OUTCOME_CHOICES = [...wildlifeOutcomeValues, 'unknown'] as const;

interface AnimalDetailFieldsProps {
  record: WildlifeRecord;
  onChange: (changes: Partial<WildlifeRecord>) => void;
}

/** Every field of a wildlife record but its species. */
export function AnimalDetailFields({ record, onChange }: AnimalDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { getItemText } = useCatalog();
  const [isItemSheetOpen, setIsItemSheetOpen] = useState(false);
  const itemTypeId = record.entanglingItemTypeId;

  return (
    <>
      <SegmentedControl
        label={t('wildlife.form.status')}
        options={wildlifeStatusValues.map((value) => ({
          value,
          label: t(`wildlife.statuses.${value}`),
        }))}
        value={record.status}
        onChange={(status) => onChange({ status })}
      />
      <CardHeader
        title={t('wildlife.form.count')}
        trailing={
          <CountStepper
            label={t('wildlife.form.count')}
            {...ANIMAL_COUNT_RANGE}
            value={record.count}
            onChange={(count) => onChange({ count })}
          />
        }
      />
      <PickerField
        label={t('wildlife.form.entanglingItem')}
        icon={itemTypeId ? ITEM_ICONS[itemTypeId] : undefined}
        valueText={itemTypeId ? getItemText(itemTypeId).label : t('wildlife.form.notSure')}
        onPress={() => setIsItemSheetOpen(true)}
      />
      {record.status === 'entangled' && (
        <Field label={t('wildlife.form.outcome')}>
          <SegmentedControl
            label={t('wildlife.form.outcome')}
            options={OUTCOME_CHOICES.map((value) => ({
              value,
              label: t(`wildlife.outcomes.${value}`),
            }))}
            value={record.outcome ?? 'unknown'}
            onChange={(choice) => onChange({ outcome: choice === 'unknown' ? null : choice })}
          />
        </Field>
      )}
      {isItemSheetOpen && (
        <EntanglingItemSheet
          value={itemTypeId}
          onSelect={(entanglingItemTypeId) => {
            setIsItemSheetOpen(false);
            onChange({ entanglingItemTypeId });
          }}
          onDismiss={() => setIsItemSheetOpen(false)}
        />
      )}
    </>
  );
}
