import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useStartPath } from '../../features/navigation/useStartPath';

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const startPath = useStartPath();
  return (
    <Screen>
      <ScreenScrollView>
        <IllustratedMessage
          illustration="search"
          title={t('common.unknownRoute.title')}
          message={t('common.unknownRoute.message')}
          action={{
            label: t('common.unknownRoute.action'),
            onPress: () => router.dismissTo(startPath),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
