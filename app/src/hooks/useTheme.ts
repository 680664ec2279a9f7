import { useContext } from 'react';
import designTokens from '../config/designTokens.json';
import type { ThemeColors } from '../config/theme';
import { ColorSchemeContext } from '../providers/ColorSchemeContext';
import type { ColorScheme } from '../types/adapters/system';

/** For props that take a colour value, such as SVG fills. Views use Tailwind classes. */
export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: designTokens.colors[colorScheme] };
}
