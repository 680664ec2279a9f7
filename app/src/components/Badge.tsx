import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToneFill, type Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: getToneFill(colors, tone) }}
    >
      <Icon icon={icon} color={tone} size={13} />
      <AppText variant="label" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
