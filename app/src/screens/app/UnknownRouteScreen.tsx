import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSession } from '../../hooks/useSession';

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const startPath = useSession().profile ? '/' : '/sign-in';
  return (
    <Screen>
      <ScreenScrollView>
        <IllustratedMessage
          illustration="search"
          title={t('common.unknownRoute.title')}
          message={t('common.unknownRoute.message')}
          action={{
            label: t('common.unknownRoute.action'),
            onPress: () => router.replace(startPath),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
