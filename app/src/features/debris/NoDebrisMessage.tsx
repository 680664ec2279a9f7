import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDraftItems } from '../../models/draft/debrisCounts';
import { FooterMessage } from '../wizard/FooterMessage';
import { useAreErrorsVisible, useDraft } from '../wizard/useDraft';

/** Belongs in the footer: above the list, it would shift the rows when the first tap clears it. */
export function NoDebrisMessage(): ReactNode {
  const { t } = useTranslation();
  const areErrorsVisible = useAreErrorsVisible('debris');
  const isEmpty = useDraft(({ debris }) => !debris.debrisFree && countDraftItems(debris) === 0);
  return (
    areErrorsVisible &&
    isEmpty && <FooterMessage color="danger" message={t('debris.errors.noDebris')} />
  );
}
