import { useState, type ReactNode } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import type { PickerOption } from '../types/adapters/views';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Selects one of options with the platform's picker. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { OptionPicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
