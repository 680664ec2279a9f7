import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PickerOption } from '../types/adapters/views';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Segments that do not fit on one line wrap to the next. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-border bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            isStretched
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full grow rounded-card"
            contentClassName="min-h-touch min-w-touch p-1"
          >
            <View
              // Android can lose the radius of a flattened view that later gains a background.
              collapsable={false}
              className={cx(
                'grow justify-center rounded-card px-3 py-1',
                isSelected && 'bg-primary',
              )}
            >
              <AppText
                variant="callout"
                font="semibold"
                color={isSelected ? 'onPrimary' : 'foreground'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
