import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAdapters } from '../../hooks/useAdapters';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useAdapters();

  // The error may have been thrown before the root layout hid the splash screen.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <Screen>
      <ScreenScrollView>
        <IllustratedMessage
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: retry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
