import { useMemo, useState } from 'react';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { listItemTypeIds } from '../../models/catalog/itemTypes';
import { listMostFoundItemTypeIds } from '../../models/catalog/mostFound';
import { listCountedItemTypeIds } from '../../models/draft/debrisCounts';
import { isValidatedRecord } from '../../models/survey/surveyRecord';
import type { ItemTypeId, Material } from '../../types/api';
import { useCatalog } from '../catalog/useCatalog';
import { useDraftStore } from '../wizard/useDraft';

export type ItemFilter = 'mostFound' | 'counted' | Material;

/** The list changes only with filter or query, never with a count: no row moves under a finger. */
export function useListedItemTypeIds(filter: ItemFilter, query: string): readonly ItemTypeId[] {
  const { searchItemTypes } = useCatalog();
  const { getDraft } = useDraftStore();
  const records = useSurveyRecords();
  const [mostFoundIds] = useState(() =>
    listMostFoundItemTypeIds(
      records.filter(isValidatedRecord).flatMap(({ survey }) => survey.debrisCounts),
    ),
  );

  return useMemo(() => {
    if (query !== '') {
      return searchItemTypes(query);
    }
    const countedIds = listCountedItemTypeIds(getDraft().debris);
    switch (filter) {
      case 'mostFound':
        return [...new Set([...mostFoundIds, ...countedIds])];
      case 'counted':
        return countedIds;
      default:
        return listItemTypeIds(filter);
    }
  }, [filter, query, mostFoundIds, getDraft, searchItemTypes]);
}
