import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FONT_ASSETS } from '../src/config/fontAssets';
import { useAdapters } from '../src/hooks/useAdapters';
import { useSession } from '../src/hooks/useSession';
import { useTheme } from '../src/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '../src/screens/app/CrashScreen';

export default function RootLayout(): ReactNode {
  const { system } = useAdapters();
  const { colorScheme, colors } = useTheme();
  const { status, profile } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  const wizardAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  const needsOnboarding = profile?.displayName === '';

  useEffect(() => {
    if (isReady) {
      system.hideSplashScreen();
    }
  }, [isReady, system]);

  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        // Another account can sign in over an expired session, which no guard detects.
        screenLayout={({ children }) => <Fragment key={profile?.id}>{children}</Fragment>}
      >
        <Stack.Protected guard={profile !== null && !needsOnboarding}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="surveys/[id]/index" />
          <Stack.Screen
            name="surveys/wizard/[draftId]"
            // The back swipe belongs to the wizard's own stack of steps.
            options={{ animation: wizardAnimation, gestureEnabled: false }}
          />
          <Stack.Screen name="passkeys" />
        </Stack.Protected>
        <Stack.Protected guard={needsOnboarding}>
          <Stack.Screen name="(auth)/onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedIn'}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/sign-in-code" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
