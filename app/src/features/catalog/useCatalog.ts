import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';
import { COUNTABLE_ITEM_TYPE_IDS, getItemMaterial } from '../../models/catalog/itemTypes';
import { createSearchEntry, searchEntries, type SearchEntry } from '../../models/catalog/search';
import type { ItemTypeId } from '../../types/api';

const SIZED_LABEL_PATTERN = /^(.+?)\s*\((.+)\)$/;

interface ItemText {
  label: string;
  /** The label without its bracketed size. */
  name: string;
  /** The bracketed size, or the material when the label has none. */
  detail: string;
}

interface Catalog {
  getItemText(itemTypeId: ItemTypeId): ItemText;
  searchItemTypes(query: string): ItemTypeId[];
}

function createCatalog(t: TFunction): Catalog {
  // Built on the first search, because most callers only read labels.
  let entries: SearchEntry<ItemTypeId>[] | undefined;
  return {
    getItemText(itemTypeId) {
      const label = t(`itemTypes.${itemTypeId}.label`);
      const [, name = label, size] = SIZED_LABEL_PATTERN.exec(label) ?? [];
      return { label, name, detail: size ?? t(`common.materials.${getItemMaterial(itemTypeId)}`) };
    },
    searchItemTypes(query) {
      entries ??= COUNTABLE_ITEM_TYPE_IDS.map((id) =>
        createSearchEntry(id, t(`itemTypes.${id}.label`), t(`itemTypes.${id}.synonyms`)),
      );
      return searchEntries(entries, query);
    },
  };
}

/** The item catalogue in the user's language. */
export function useCatalog(): Catalog {
  const { t } = useTranslation();
  return useMemo(() => createCatalog(t), [t]);
}
