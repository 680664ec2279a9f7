import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToneFill, type Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';

const ICON_SIZES = { small: 16, medium: 20, large: 24 };
const FILL_ALPHA_HEX = '26';

const getTileClassName = cva('items-center justify-center', {
  variants: {
    size: {
      small: 'h-8 w-8 rounded-full',
      medium: 'h-10 w-10 rounded-tile',
      large: 'h-14 w-14 rounded-field',
    },
  },
});

interface IconTileProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  /** A six-digit hex token, such as a material's colour. It replaces tone. */
  hexColor?: string;
}

export function IconTile({
  icon: Glyph,
  size = 'medium',
  tone = 'primary',
  hexColor,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = hexColor ? hexColor + FILL_ALPHA_HEX : getToneFill(colors, tone);
  return (
    <View aria-hidden className={getTileClassName({ size })} style={{ backgroundColor }}>
      <Glyph color={hexColor ?? colors[tone]} size={ICON_SIZES[size]} />
    </View>
  );
}
