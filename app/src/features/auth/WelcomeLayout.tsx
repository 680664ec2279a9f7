import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { LogoMark } from '../../components/LogoMark';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BackButton } from '../navigation/BackButton';
import { WelcomeBackdrop } from './WelcomeBackdrop';
import { WelcomeIllustration } from './WelcomeIllustration';

// Room between the caret and the keyboard for the field's error and the main button.
const CARET_CLEARANCE = 140;

interface WelcomeLayoutProps {
  title: string;
  message: string;
  hasBackButton?: boolean;
  /** The form, shown on a sheet at the bottom. */
  children: ReactNode;
}

/** The full-bleed page of the sign-in and first-run screens. */
export function WelcomeLayout({
  title,
  message,
  hasBackButton = false,
  children,
}: WelcomeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1 bg-brand-deep" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <WelcomeBackdrop />
      <ScreenScrollView
        isFlush
        bounces={false}
        bottomOffset={CARET_CLEARANCE}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow px-6 pb-6 pt-3">
          <View className="min-h-touch flex-row items-center gap-3">
            {hasBackButton ? <BackButton /> : <LogoMark size={34} />}
            <AppText variant="title" color="white">
              {t('common.appName')}
            </AppText>
          </View>
          <WelcomeIllustration />
          <AppText role="heading" variant="display" color="white" className="max-w-[272px]">
            {title}
          </AppText>
          <AppText variant="tagline" color="pale" className="pt-2">
            {message}
          </AppText>
        </View>
        <View className="rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="gap-3 px-5 pb-4 pt-6">{children}</View>
        </View>
      </ScreenScrollView>
    </View>
  );
}
