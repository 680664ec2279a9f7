import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../config/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="rounded-full bg-card"
      contentClassName="h-touch w-touch items-center justify-center rounded-full border border-border"
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
