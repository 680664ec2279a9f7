import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Notice } from '../../components/Notice';
import surveyLimits from '../../generated/surveyLimits.json';
import { useAdapters } from '../../hooks/useAdapters';
import { createWildlifeRecord, upsertWildlifeRecord } from '../../models/wildlife/wildlifeChanges';
import type { WildlifeRecord } from '../../types/api';
import { useDraft, useUpdateDraft } from '../wizard/useDraft';
import { AnimalSheet } from './AnimalSheet';
import { WildlifeRecordList } from './WildlifeRecordList';

const { maxWildlifeRecordCount } = surveyLimits;

export function WildlifeForm(): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const records = useDraft((draft) => draft.wildlifeRecords);
  const updateDraft = useUpdateDraft();
  // An unsaved new record outlives its sheet, so that a stray tap outside it loses nothing.
  const [editedRecord, setEditedRecord] = useState<WildlifeRecord | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNew = records.every(({ id }) => id !== editedRecord?.id);

  function openSheet(record: WildlifeRecord): void {
    setEditedRecord(record);
    setIsSheetOpen(true);
  }

  function saveRecords(wildlifeRecords: WildlifeRecord[]): void {
    updateDraft(() => ({ wildlifeRecords }));
    setEditedRecord(null);
  }

  const addAction = {
    label: t('wildlife.add'),
    icon: Plus,
    variant: 'outline',
    onPress: () =>
      openSheet(editedRecord && isNew ? editedRecord : createWildlifeRecord(system.createUuid())),
  } as const;

  return (
    <>
      {records.length === 0 ? (
        <IllustratedMessage
          illustration="turtle"
          title={t('wildlife.empty.title')}
          message={t('wildlife.empty.message')}
          action={addAction}
        />
      ) : (
        <>
          <WildlifeRecordList records={records} onPressRecord={openSheet} />
          {records.length < maxWildlifeRecordCount ? (
            <Button {...addAction} />
          ) : (
            <Notice
              tone="warning"
              message={t('wildlife.limitReached', { max: maxWildlifeRecordCount })}
            />
          )}
        </>
      )}
      {isSheetOpen && editedRecord && (
        <AnimalSheet
          record={editedRecord}
          isNew={isNew}
          onChange={(changes) => setEditedRecord({ ...editedRecord, ...changes })}
          onSave={() => saveRecords(upsertWildlifeRecord(records, editedRecord))}
          onRemove={() => saveRecords(records.filter(({ id }) => id !== editedRecord.id))}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
