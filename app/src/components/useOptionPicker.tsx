import { useState, type ReactNode } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import type { OptionPickerProps } from '../types/adapters/views';

interface OptionPickerControl {
  selectedLabel: string | undefined;
  openPicker: () => void;
  /** Rendered beside the control that opens it; null while the picker is closed. */
  pickerElement: ReactNode;
}

export function useOptionPicker<Value extends string>({
  title,
  options,
  value,
  onSelect,
}: Omit<OptionPickerProps<Value>, 'onDismiss'>): OptionPickerControl {
  const { OptionPicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedValue: Value): void {
    setIsOpen(false);
    onSelect(selectedValue);
  }

  return {
    selectedLabel: options.find((option) => option.value === value)?.label,
    openPicker: () => setIsOpen(true),
    pickerElement: isOpen ? (
      <OptionPicker
        title={title}
        options={options}
        value={value}
        onSelect={handleSelect}
        onDismiss={() => setIsOpen(false)}
      />
    ) : null,
  };
}
