import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AuthenticatorError, type CeremonyOutcome } from '../../services/passkeyService';
import { ErrorNotice } from '../errors/ErrorNotice';

interface AddPasskeyNoticeProps {
  outcome: CeremonyOutcome | undefined;
  error: Error | null;
}

/** Explains a cancelled or failed registration, and announces a completed one. */
export function AddPasskeyNotice({ outcome, error }: AddPasskeyNoticeProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(outcome === 'completed' ? t('account.passkeys.added') : undefined);

  if (outcome === 'cancelled') {
    return <Notice tone="primary" message={t('account.passkeys.cancelled')} />;
  }
  // An authenticator also rejects when it already holds a credential for this account.
  if (error instanceof AuthenticatorError) {
    return <Notice tone="danger" message={t('account.passkeys.refused')} />;
  }
  return <ErrorNotice error={error} />;
}
