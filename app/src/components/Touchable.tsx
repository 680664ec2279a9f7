import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useTheme } from '../hooks/useTheme';

export interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  /** Position, fill, border and radius. The press feedback is clipped to this box. */
  className?: string;
  /** Minimum size, padding and the layout of children. */
  contentClassName?: string;
  children: ReactNode;
}

/** The base of every pressable control: Paper's press feedback with Tailwind layout. */
export function Touchable({
  className,
  contentClassName,
  children,
  ...rippleProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={cx('overflow-hidden', rippleProps.disabled && 'opacity-50', className)}>
      <TouchableRipple
        role="button"
        rippleColor={colors.ripple}
        underlayColor={colors.ripple}
        style={styles.ripple}
        {...rippleProps}
      >
        <View className={cx('grow', contentClassName)}>{children}</View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({ ripple: { flexGrow: 1 } });
