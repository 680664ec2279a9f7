import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../app/src/components/BottomSheet';
import { OptionRow } from '../../../app/src/components/OptionRow';
import type { OptionPickerProps } from '../../../app/src/types/adapters/views';

function scrollToSelectedOption(list: unknown): void {
  if (!(list instanceof HTMLElement) || list.offsetHeight < window.innerHeight) return;
  list.querySelector('[aria-checked=true]')?.scrollIntoView({ block: 'center' });
}

export function BrowserOptionPicker<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionPickerProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View ref={scrollToSelectedOption} role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
