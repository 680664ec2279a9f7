import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { listItemTypeIds } from '../../models/catalog/itemTypes';
import type { ItemTypeId } from '../../types/api';
import { ITEM_ICONS } from '../catalog/itemIcons';
import { getItemColor } from '../catalog/materialColors';
import { useCatalog } from '../catalog/useCatalog';

const SUGGESTED_ITEM_TYPE_IDS: ItemTypeId[] = [
  ...listItemTypeIds('fishing_gear'),
  'plastic_bag',
  'strapping_band',
  'six_pack_ring',
];

interface EntanglingItemSheetProps {
  /** Null means "not sure". */
  value: ItemTypeId | null;
  onSelect: (value: ItemTypeId | null) => void;
  onDismiss: () => void;
}

export function EntanglingItemSheet({
  value,
  onSelect,
  onDismiss,
}: EntanglingItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getItemText, searchItemTypes } = useCatalog();
  const [query, setQuery] = useState('');
  const matchingIds = query.trim() === '' ? SUGGESTED_ITEM_TYPE_IDS : searchItemTypes(query);
  const listedIds: ItemTypeId[] = [...matchingIds, 'other_item'];

  return (
    <BottomSheet isFullHeight title={t('wildlife.form.entanglingItem')} onDismiss={onDismiss}>
      <SearchField
        isLabelHidden
        label={t('wildlife.form.searchItems')}
        placeholder={t('wildlife.form.searchItems')}
        value={query}
        onChangeText={setQuery}
      />
      <View role="radiogroup" aria-label={t('wildlife.form.entanglingItem')}>
        <OptionRow
          icon={CircleQuestionMark}
          label={t('wildlife.form.notSure')}
          isSelected={value === null}
          onPress={() => onSelect(null)}
        />
        {listedIds.map((itemTypeId) => (
          <OptionRow
            key={itemTypeId}
            icon={ITEM_ICONS[itemTypeId]}
            iconHexColor={getItemColor(itemTypeId)}
            label={getItemText(itemTypeId).name}
            description={getItemText(itemTypeId).detail}
            isSelected={value === itemTypeId}
            onPress={() => onSelect(itemTypeId)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
