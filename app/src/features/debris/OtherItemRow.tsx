import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { upsertOtherItem } from '../../models/draft/debrisChanges';
import { ITEM_COUNT_RANGE } from '../../models/draft/validateDebris';
import { CountRow } from '../forms/CountRow';
import { useDraft } from '../wizard/useDraft';
import { OtherItemSheet } from './OtherItemSheet';
import { useUpdateDebris } from './useUpdateDebris';

export function OtherItemRow({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const item = useDraft(({ debris }) => debris.otherItems.find(({ id }) => id === itemId));
  const updateDebris = useUpdateDebris();
  const [isEditing, setIsEditing] = useState(false);
  if (!item) {
    return null;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  const closeSheet = (): void => setIsEditing(false);
  const editButton = (
    <Touchable
      aria-label={t('debris.otherItem.editLabel', { label: item.label })}
      onPress={openSheet}
      className="-m-1 rounded-button"
      contentClassName="p-1"
    >
      <IconTile icon={Pencil} />
    </Touchable>
  );

  return (
    <>
      <CountRow
        leading={editButton}
        label={item.label}
        name={item.label}
        detail={t('common.materials.other')}
        {...ITEM_COUNT_RANGE}
        canAdd
        value={item.count}
        onChange={(count) => updateDebris((debris) => upsertOtherItem(debris, { ...item, count }))}
      />
      {isEditing && (
        <OtherItemSheet initialItem={item} onSave={closeSheet} onDismiss={closeSheet} />
      )}
    </>
  );
}
