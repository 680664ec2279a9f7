import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { AuthenticatorError, type CeremonyOutcome } from '../../services/passkeyService';
import { ErrorNotice } from '../errors/ErrorNotice';

interface AddPasskeyNoticeProps {
  outcome: CeremonyOutcome | undefined;
  error: Error | null;
}

/** The result of the last registration ceremony, if there was one. */
export function AddPasskeyNotice({ outcome, error }: AddPasskeyNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (outcome === 'completed') {
    return <Notice tone="primary" icon={CircleCheck} message={t('account.passkeys.added')} />;
  }
  if (outcome === 'cancelled') {
    return <Notice tone="primary" message={t('account.passkeys.cancelled')} />;
  }
  // An authenticator also rejects when it already holds a credential for this account.
  if (error instanceof AuthenticatorError) {
    return <Notice tone="danger" message={t('account.passkeys.refused')} />;
  }
  return <ErrorNotice error={error} />;
}
