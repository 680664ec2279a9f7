import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export const getFieldBoxClassName = cva('rounded-field border bg-field', {
  variants: {
    state: { idle: 'border-fieldBorder', focused: 'border-primary', invalid: 'border-danger' },
  },
});

export interface FieldProps {
  label: string;
  /** The label still names the control for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="caption" font="semibold" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
