import { cx } from 'class-variance-authority';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** Lays children out in equal columns, or stacks them in the compact layout. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View className={cx('gap-3', !isCompact && 'flex-row')}>
      {Children.map(
        children,
        (child) => child && <View className={isCompact ? 'w-full' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
