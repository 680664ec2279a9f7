import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { materialValues } from '../../generated/apiSchema';
import { listDebrisCounts } from '../../models/draft/debrisCounts';
import type { DebrisDraft } from '../../models/draft/draft';
import { countItems, countItemsByMaterial } from '../../models/survey/surveySummary';
import { useDraft } from '../wizard/useDraft';
import type { ItemFilter } from './useListedItemTypeIds';

// The two groups that divers use most come before the catalogue's own order.
const FILTERS = [
  ...new Set<ItemFilter>(['mostFound', 'counted', 'plastic', 'fishing_gear', ...materialValues]),
];

function countFilterItems(debris: DebrisDraft, filter: ItemFilter): number {
  if (filter === 'mostFound') {
    return 0;
  }
  const survey = { debrisCounts: listDebrisCounts(debris) };
  return filter === 'counted' ? countItems(survey) : countItemsByMaterial(survey)[filter];
}

interface FilterChipsProps {
  selectedFilter: ItemFilter;
  onSelect: (filter: ItemFilter) => void;
}

/** Subscribes to its own count, so that a stepper tap re-renders only the chips that change. */
function CountChip({
  filter,
  selectedFilter,
  onSelect,
}: FilterChipsProps & { filter: ItemFilter }): ReactNode {
  const { t } = useTranslation();
  const total = useDraft(({ debris }) => countFilterItems(debris, filter));
  const name =
    filter === 'mostFound' || filter === 'counted'
      ? t(`debris.filters.${filter}`)
      : t(`common.materials.${filter}`);
  return (
    <FilterChip
      label={total === 0 ? name : t('debris.filterWithTotal', { name, total })}
      isSelected={filter === selectedFilter}
      onPress={() => onSelect(filter)}
    />
  );
}

export function FilterChips(props: FilterChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {FILTERS.map((filter) => (
        <CountChip key={filter} filter={filter} {...props} />
      ))}
    </ScrollView>
  );
}
