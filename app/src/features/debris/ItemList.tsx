import { Fragment, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { createSearchEntry, searchEntries } from '../../models/catalog/search';
import type { OtherItem } from '../../models/draft/draft';
import { useDraft } from '../wizard/useDraft';
import { ItemRow } from './ItemRow';
import { OtherItemRow } from './OtherItemRow';
import { useListedItemTypeIds, type ItemFilter } from './useListedItemTypeIds';

const FIRST_RENDER_ROW_COUNT = 10;

interface ItemListProps {
  filter: ItemFilter;
  /** Trimmed. When it is not empty, it replaces filter. */
  query: string;
}

export function canListOtherItems({ filter, query }: ItemListProps): boolean {
  return query !== '' || filter === 'mostFound' || filter === 'counted' || filter === 'other';
}

function searchOtherItems(otherItems: readonly OtherItem[], query: string): string[] {
  const entries = otherItems.map(({ id, label }) => createSearchEntry(id, label));
  return searchEntries(entries, query);
}

export function ItemList({ filter, query }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const itemTypeIds = useListedItemTypeIds(filter, query);
  const otherItemIds = useDraft(
    useShallow(({ debris }) =>
      canListOtherItems({ filter, query }) ? searchOtherItems(debris.otherItems, query) : [],
    ),
  );
  // Most found grows to every item type, so the rows below the screen render in the background.
  const maxRowCount = useDeferredValue(Infinity, FIRST_RENDER_ROW_COUNT);
  const rows = [
    ...itemTypeIds.map((id) => <ItemRow key={id} itemTypeId={id} />),
    ...otherItemIds.map((id) => <OtherItemRow key={id} itemId={id} />),
  ];

  if (rows.length === 0) {
    const reason = query === '' ? 'nothingCounted' : 'noMatch';
    // The wrapper stops the message from growing, so the Add button stays directly below it.
    return (
      <View>
        <IllustratedMessage
          size="small"
          illustration={query === '' ? 'turtle' : 'search'}
          title={t(`debris.empty.${reason}.title`)}
          message={t(`debris.empty.${reason}.message`)}
        />
      </View>
    );
  }
  return (
    <Card isFlush className="py-1">
      {rows.slice(0, maxRowCount).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
