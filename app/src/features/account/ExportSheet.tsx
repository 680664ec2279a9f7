import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share2 from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWaitingSurveyCount } from '../../hooks/useWaitingSurveyCount';
import { ErrorNotice } from '../errors/ErrorNotice';
import { useSurveyExport } from './useSurveyExport';

export function ExportSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const waitingCount = useWaitingSurveyCount();
  const surveyExport = useSurveyExport();

  return (
    <BottomSheet
      title={t('account.export.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          icon={Share2}
          label={surveyExport.isPending ? t('account.export.preparing') : t('account.export.share')}
          isLoading={surveyExport.isPending}
          isDisabled={!isOnline}
          onPress={surveyExport.mutate}
        />
      }
    >
      {isOnline ? (
        <ErrorNotice error={surveyExport.error} />
      ) : (
        <Notice tone="warning" icon={WifiOff} message={t('account.export.offline')} />
      )}
      <AppText color="muted">{t('account.export.message')}</AppText>
      <View className="-mx-4">
        <ListRow
          icon={Table}
          title={t('account.export.tablesTitle')}
          subtitle={t('account.export.tablesMessage')}
        />
        <ListRow
          icon={MapPinned}
          title={t('account.export.sitesTitle')}
          subtitle={t('account.export.sitesMessage')}
        />
      </View>
      {isOnline && waitingCount > 0 && (
        <Notice tone="warning" message={t('account.export.waiting', { count: waitingCount })} />
      )}
    </BottomSheet>
  );
}
