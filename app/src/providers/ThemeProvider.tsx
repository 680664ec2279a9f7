import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import designTokens from '../config/designTokens.json';
import { createPaperTheme } from '../config/paperTheme';
import { useAdapters } from '../hooks/useAdapters';
import { useSettings } from '../hooks/useSettings';
import { ColorSchemeContext } from './ColorSchemeContext';
import { ThemeScope } from './ThemeScope';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useAdapters();
  const { appearance } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);

  useEffect(() => {
    system.setAppearance(appearance, designTokens.colors[colorScheme].background);
  }, [system, appearance, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <PaperProvider theme={paperTheme}>
        <ThemeScope>{children}</ThemeScope>
      </PaperProvider>
    </ColorSchemeContext>
  );
}
