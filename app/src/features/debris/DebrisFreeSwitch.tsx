import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SwitchRow } from '../../components/SwitchRow';
import { EMPTY_DEBRIS } from '../../models/draft/debrisChanges';
import { countDraftItems, hasDebrisInput } from '../../models/draft/debrisCounts';
import { useDraft, useDraftStore } from '../wizard/useDraft';
import { useUpdateDebris } from './useUpdateDebris';

export function DebrisFreeSwitch(): ReactNode {
  const { t } = useTranslation();
  // Counts are read on demand, because a subscription would re-render this on every stepper tap.
  const { getDraft } = useDraftStore();
  const isDebrisFree = useDraft(({ debris }) => debris.debrisFree);
  const updateDebris = useUpdateDebris();
  const [itemCountToClear, setItemCountToClear] = useState<number | null>(null);

  function setDebrisFree(debrisFree: boolean): void {
    setItemCountToClear(null);
    updateDebris(() => ({ ...EMPTY_DEBRIS, debrisFree }));
  }

  function handleChange(debrisFree: boolean): void {
    const { debris } = getDraft();
    if (debrisFree && hasDebrisInput(debris)) {
      setItemCountToClear(countDraftItems(debris));
    } else {
      setDebrisFree(debrisFree);
    }
  }

  return (
    <>
      <SwitchRow
        icon={Sparkles}
        label={t('debris.debrisFree.toggle')}
        value={isDebrisFree}
        onChange={handleChange}
      />
      {itemCountToClear !== null && (
        <ConfirmDialog
          icon={Sparkles}
          title={t('debris.debrisFree.confirmTitle')}
          message={
            itemCountToClear === 0
              ? t('debris.debrisFree.clearsWeight')
              : t('debris.debrisFree.clearsItems', { count: itemCountToClear })
          }
          confirmLabel={t('debris.debrisFree.confirm')}
          onConfirm={() => setDebrisFree(true)}
          onCancel={() => setItemCountToClear(null)}
        />
      )}
    </>
  );
}
