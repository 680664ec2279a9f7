import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../hooks/useLocale';
import { ExportSheet } from './ExportSheet';
import { usePasskeys } from './usePasskeys';

export function AccountMenuCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const passkeyCount = usePasskeys().data?.length;
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Card isFlush>
      <ListRow
        icon={KeyRound}
        title={t('account.passkeys.title')}
        value={passkeyCount ? formatNumber(passkeyCount) : undefined}
        onPress={() => router.navigate('/passkeys')}
      />
      <Divider />
      <ListRow
        icon={Download}
        title={t('account.export.title')}
        onPress={() => setIsExportOpen(true)}
      />
      <Divider />
      <ListRow icon={BookOpen} title={t('guide.title')} onPress={() => router.navigate('/guide')} />
      <Divider />
      <ListRow
        icon={Info}
        title={t('account.about.title')}
        onPress={() => router.navigate('/about')}
      />
      {isExportOpen && <ExportSheet onDismiss={() => setIsExportOpen(false)} />}
    </Card>
  );
}
