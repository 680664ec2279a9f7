import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { ColorScheme } from '../types/adapters/system';
import designTokens from './designTokens.json';

export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = designTokens.colors[colorScheme];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: designTokens.fonts.semibold, fontWeight: 'normal' },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.foreground,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}
