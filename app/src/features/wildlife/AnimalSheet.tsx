import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import surveyLimits from '../../generated/surveyLimits.json';
import type { WildlifeRecord } from '../../types/api';
import { AnimalDetailFields } from './AnimalDetailFields';
import { getSpeciesName } from './getSpeciesName';
import { SpeciesResults } from './SpeciesResults';

interface AnimalSheetProps {
  record: WildlifeRecord;
  isNew: boolean;
  onChange: (changes: Partial<WildlifeRecord>) => void;
  onSave: () => void;
  onRemove: () => void;
  onDismiss: () => void;
}

/** Shows search results while the species is being typed, and the other fields after that. */
export function AnimalSheet({
  record,
  isNew,
  onChange,
  onSave,
  onRemove,
  onDismiss,
}: AnimalSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasSpeciesName = record.speciesName.trim() !== '';
  const [isSearching, setIsSearching] = useState(!hasSpeciesName);

  function finishSearch(): void {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  return (
    <BottomSheet
      title={t(isNew ? 'wildlife.add' : 'wildlife.form.editTitle')}
      isFullHeight={isSearching}
      footer={
        !isSearching && (
          <Button label={t(isNew ? 'wildlife.form.add' : 'common.save')} onPress={onSave} />
        )
      }
      // Like the rest of the wizard, an edit is kept without a tap on Save.
      onDismiss={!isNew && !isSearching ? onSave : onDismiss}
    >
      <SearchField
        label={t('wildlife.form.species')}
        placeholder={t('wildlife.search.placeholder')}
        returnKeyType="done"
        maxLength={surveyLimits.maxNameLength}
        value={getSpeciesName(t, record.taxonId, record.speciesName)}
        onChangeText={(speciesName) => {
          setIsSearching(true);
          onChange({ speciesName, taxonId: null });
        }}
      />
      {isSearching ? (
        <SpeciesResults
          typedText={record.speciesName}
          onKeepTypedText={finishSearch}
          onSelectTaxon={({ id, commonName }) => {
            onChange({ taxonId: id, speciesName: commonName });
            finishSearch();
          }}
        />
      ) : (
        <AnimalDetailFields record={record} onChange={onChange} />
      )}
      {!isNew && !isSearching && (
        <TextButton tone="danger" label={t('wildlife.form.remove')} onPress={onRemove} />
      )}
    </BottomSheet>
  );
}
