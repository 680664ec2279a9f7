import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../lib/joinFacts';
import type { WildlifeRecord } from '../../types/api';
import { useCatalog } from '../catalog/useCatalog';
import { getSpeciesName } from './getSpeciesName';

/** Returns a function that formats a record as "1 × Green turtle" and "Entangled · Fishing line". */
export function useWildlifeText(): (record: WildlifeRecord) => { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { getItemText } = useCatalog();
  return ({ taxonId, speciesName, count, status, outcome, entanglingItemTypeId }) => {
    const facts = [
      t(`wildlife.statuses.${status}`),
      entanglingItemTypeId && getItemText(entanglingItemTypeId).name,
      outcome && t(`wildlife.outcomes.${outcome}`),
    ];
    return {
      title: t('wildlife.recordTitle', {
        total: count,
        name: getSpeciesName(t, taxonId, speciesName),
      }),
      subtitle: joinFacts(facts),
    };
  };
}
