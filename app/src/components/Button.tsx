import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'primary',
  danger: 'onPrimary',
} as const;

const getButtonClassName = cva('border', {
  variants: {
    variant: {
      primary: 'border-primary bg-primary',
      tonal: 'border-tint bg-tint',
      outline: 'border-border bg-card',
      danger: 'border-danger bg-danger',
    },
    size: { regular: 'rounded-button', small: 'rounded-field' },
  },
});

const getContentClassName = cva('flex-row items-center justify-center gap-2 py-2', {
  variants: { size: { regular: 'min-h-button px-5', small: 'min-h-touch px-4' } },
});

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

/** Built on Touchable because Paper's own Button truncates a long or scaled label. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClassName({ variant, size, className })}
      contentClassName={getContentClassName({ size })}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <AppText font="bold" color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}
