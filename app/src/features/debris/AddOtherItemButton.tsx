import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import surveyLimits from '../../generated/surveyLimits.json';
import { useAdapters } from '../../hooks/useAdapters';
import type { OtherItem } from '../../models/draft/draft';
import { useDraft } from '../wizard/useDraft';
import { OtherItemSheet } from './OtherItemSheet';

interface AddOtherItemButtonProps {
  initialLabel: string;
  onAdd: (item: OtherItem) => void;
}

export function AddOtherItemButton({ initialLabel, onAdd }: AddOtherItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const max = surveyLimits.maxOtherItemRowCount;
  const isAtLimit = useDraft(({ debris }) => debris.otherItems.length >= max);
  const [newItem, setNewItem] = useState<OtherItem | null>(null);
  // Kept so that a stray tap outside the sheet loses no typed text.
  const [unsavedItem, setUnsavedItem] = useState<OtherItem | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    const defaultItem = { id: system.createUuid(), label: initialLabel, count: 1 };
    setNewItem(unsavedItem && initialLabel === '' ? unsavedItem : defaultItem);
  }

  function closeSheet(item: OtherItem | null): void {
    setNewItem(null);
    setUnsavedItem(item);
  }

  function handleSave(item: OtherItem): void {
    closeSheet(null);
    onAdd(item);
  }

  if (isAtLimit) {
    return <Notice tone="primary" message={t('debris.otherItem.limit', { max })} />;
  }
  return (
    <>
      <Button
        variant="outline"
        icon={Plus}
        label={t('debris.otherItem.open')}
        onPress={openSheet}
      />
      {newItem && (
        <OtherItemSheet initialItem={newItem} onSave={handleSave} onDismiss={closeSheet} />
      )}
    </>
  );
}
