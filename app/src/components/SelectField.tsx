import type { ReactNode } from 'react';
import type { PickerOption } from '../types/adapters/views';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useOptionPicker } from './useOptionPicker';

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
  const { selectedLabel, openPicker, pickerElement } = useOptionPicker({
    title: fieldProps.label,
    options,
    value,
    onSelect: onChange,
  });
  return (
    <>
      <PickerField {...fieldProps} valueText={selectedLabel} onPress={openPicker} />
      {pickerElement}
    </>
  );
}
