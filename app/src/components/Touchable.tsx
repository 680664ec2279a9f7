import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useTheme } from '../hooks/useTheme';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  /** Position, fill, border and radius. The press feedback is clipped to this box. */
  className?: string;
  /** Minimum size, padding and the layout of children. */
  contentClassName?: string;
  /**
   * Grows the content to a height that the parent sets. Without such a height, Yoga grows the box
   * to all the available space, where a browser would fit it to the content.
   */
  isStretched?: boolean;
  children: ReactNode;
}

/** The base of every pressable control: Paper's press feedback with Tailwind layout. */
export function Touchable({
  className,
  contentClassName,
  isStretched = false,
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
        style={isStretched && styles.stretched}
        {...rippleProps}
      >
        <View className={cx(isStretched && 'grow', contentClassName)}>{children}</View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
