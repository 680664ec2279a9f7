import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';

const getCardClassName = cva('rounded-card border border-border bg-card', {
  variants: { isFlush: { true: 'overflow-hidden', false: 'gap-3 p-4' } },
});

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Removes padding and gap, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, className, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className={getCardClassName({ isFlush, className })}
      style={{ boxShadow: `0px 6px 16px ${colors.shadow}` }}
      {...viewProps}
    />
  );
}
