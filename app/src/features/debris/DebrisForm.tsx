import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { SearchField } from '../../components/SearchField';
import type { OtherItem } from '../../models/draft/draft';
import { FieldAnchor } from '../wizard/FieldAnchor';
import { useDraft } from '../wizard/useDraft';
import { useTargetField } from '../wizard/useTargetField';
import { AddOtherItemButton } from './AddOtherItemButton';
import { DebrisFreeSwitch } from './DebrisFreeSwitch';
import { FilterChips } from './FilterChips';
import { canListOtherItems, ItemList } from './ItemList';
import type { ItemFilter } from './useListedItemTypeIds';

/** A search hides the switch and the chips, which leaves room for results above the keyboard. */
export function DebrisForm(): ReactNode {
  const { t } = useTranslation();
  const isDebrisFree = useDraft(({ debris }) => debris.debrisFree);
  const [filter, setFilter] = useState<ItemFilter>('mostFound');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  useTargetField(['counts'], () => setSearchText(''));

  // FilterChips remounts at scroll offset 0, where only the first filter is always visible.
  function handleSearchChange(text: string): void {
    setSearchText(text);
    setFilter('mostFound');
  }

  function showAddedItem({ label }: OtherItem): void {
    if (isSearching) setSearchText(label);
  }

  return (
    <>
      {!isSearching && (
        <FieldAnchor fields={['counts']}>
          <DebrisFreeSwitch />
        </FieldAnchor>
      )}
      {isDebrisFree ? (
        <IllustratedMessage
          illustration="reef"
          title={t('debris.debrisFree.title')}
          message={t('debris.debrisFree.message')}
        />
      ) : (
        <>
          <SearchField
            label={t('debris.search')}
            isLabelHidden
            placeholder={t('debris.search')}
            value={searchText}
            onChangeText={handleSearchChange}
          />
          {!isSearching && <FilterChips selectedFilter={filter} onSelect={setFilter} />}
          <ItemList filter={filter} query={query} />
          {canListOtherItems({ filter, query }) && (
            <AddOtherItemButton initialLabel={query} onAdd={showAddedItem} />
          )}
        </>
      )}
    </>
  );
}
