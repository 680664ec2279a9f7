import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardHeader } from '../../components/CardHeader';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import surveyLimits from '../../generated/surveyLimits.json';
import { removeOtherItem, upsertOtherItem } from '../../models/draft/debrisChanges';
import type { OtherItem } from '../../models/draft/draft';
import { findLabelError, ITEM_COUNT_RANGE } from '../../models/draft/validateDebris';
import { CountStepper } from '../forms/CountStepper';
import { useDraft } from '../wizard/useDraft';
import { useUpdateDebris } from './useUpdateDebris';

interface OtherItemSheetProps {
  initialItem: OtherItem;
  onSave: (item: OtherItem) => void;
  onDismiss: (unsavedItem: OtherItem) => void;
}

/** Adds or edits an item that the catalogue does not list. */
export function OtherItemSheet({ initialItem, onSave, onDismiss }: OtherItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const otherItems = useDraft(({ debris }) => debris.otherItems);
  const updateDebris = useUpdateDebris();
  const [item, setItem] = useState(initialItem);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isNew = otherItems.every(({ id }) => id !== item.id);
  const errorCode = findLabelError(item, otherItems);
  const errorMessage =
    errorCode && t(`debris.errors.${errorCode}`, { max: surveyLimits.maxNameLength });

  function saveItem(): void {
    if (errorCode) {
      setIsErrorVisible(true);
      return;
    }
    const savedItem = { ...item, label: item.label.trim() };
    updateDebris((debris) => upsertOtherItem(debris, savedItem));
    onSave(savedItem);
  }

  return (
    <BottomSheet
      title={t('itemTypes.other_item.label')}
      footer={
        <Button label={t(isNew ? 'debris.otherItem.add' : 'common.save')} onPress={saveItem} />
      }
      onDismiss={isNew || errorCode ? () => onDismiss(item) : saveItem}
    >
      <TextField
        label={t('debris.otherItem.name')}
        placeholder={t('debris.otherItem.namePlaceholder')}
        autoFocus={initialItem.label === ''}
        returnKeyType="done"
        value={item.label}
        error={isErrorVisible ? errorMessage : undefined}
        onChangeText={(label) => setItem({ ...item, label })}
      />
      <CardHeader
        title={t('debris.otherItem.count')}
        trailing={
          <CountStepper
            label={t('debris.otherItem.count')}
            {...ITEM_COUNT_RANGE}
            value={item.count}
            onChange={(count) => setItem({ ...item, count })}
          />
        }
      />
      {!isNew && (
        <TextButton
          tone="danger"
          label={t('debris.otherItem.remove')}
          onPress={() => updateDebris((debris) => removeOtherItem(debris, item.id))}
        />
      )}
    </BottomSheet>
  );
}
