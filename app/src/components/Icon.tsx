import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../config/theme';
import { useTheme } from '../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'primary', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
