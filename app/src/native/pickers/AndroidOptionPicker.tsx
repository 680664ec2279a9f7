import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { OptionPickerProps } from '../../types/adapters/views';

/** Opens the dialog of an invisible spinner; the app draws the field itself. */
export function AndroidOptionPicker<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionPickerProps<Value>): ReactNode {
  const { colors } = useTheme();
  const pickerRef = useRef<Picker<Value>>(null);

  useEffect(() => {
    pickerRef.current?.focus();
  }, []);

  return (
    <View aria-hidden className="absolute h-px w-px opacity-0">
      <Picker<Value>
        ref={pickerRef}
        mode="dialog"
        prompt={title}
        selectedValue={value ?? undefined}
        onValueChange={(selectedValue) => onSelect(selectedValue)}
        onBlur={() => onDismiss()}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            color={option.value === value ? colors.primary : colors.foreground}
          />
        ))}
      </Picker>
    </View>
  );
}
