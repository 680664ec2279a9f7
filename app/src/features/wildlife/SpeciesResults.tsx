import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { Taxon } from '../../types/api';
import { getSpeciesName } from './getSpeciesName';
import { TAXON_ICONS } from './taxonIcons';
import { useTaxonSearch } from './useTaxonSearch';

interface SpeciesResultsProps {
  typedText: string;
  onSelectTaxon: (taxon: Taxon) => void;
  onKeepTypedText: () => void;
}

export function SpeciesResults({
  typedText,
  onSelectTaxon,
  onKeepTypedText,
}: SpeciesResultsProps): ReactNode {
  const { t } = useTranslation();
  const { localTaxa, remoteTaxa, serverStatus } = useTaxonSearch(typedText);
  const name = typedText.trim();

  function renderTaxon(taxon: Taxon): ReactNode {
    return (
      <OptionRow
        key={taxon.id}
        icon={TAXON_ICONS[taxon.taxonGroup]}
        label={getSpeciesName(t, taxon.id, taxon.commonName)}
        description={taxon.scientificName}
        descriptionFont="italic"
        isSelected={false}
        onPress={() => onSelectTaxon(taxon)}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('wildlife.search.results')}>
        {localTaxa.map(renderTaxon)}
        {name !== '' && (
          <OptionRow
            icon={Pencil}
            label={t('wildlife.search.useAsTyped', { name })}
            description={t('wildlife.search.useAsTypedHint')}
            isSelected={false}
            onPress={onKeepTypedText}
          />
        )}
        {remoteTaxa.map(renderTaxon)}
      </View>
      {serverStatus === 'searching' && (
        <Skeleton label={t('wildlife.search.searching')}>
          <SkeletonBlock className="h-12 rounded-field" />
          <SkeletonBlock className="h-12 rounded-field" />
        </Skeleton>
      )}
      {serverStatus === 'unreachable' && (
        <Notice
          tone="primary"
          icon={CloudOff}
          isAnnounced={false}
          message={t('wildlife.search.unreachable')}
        />
      )}
    </>
  );
}
