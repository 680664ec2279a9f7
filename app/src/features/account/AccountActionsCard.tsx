import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountActionsCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <Card isFlush>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      <Divider />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('account.deletion.action')}
        onPress={() => setIsDeletionOpen(true)}
      />
      {isSignOutOpen && <SignOutDialog email={email} onCancel={() => setIsSignOutOpen(false)} />}
      {isDeletionOpen && <DeleteAccountDialog onCancel={() => setIsDeletionOpen(false)} />}
    </Card>
  );
}
