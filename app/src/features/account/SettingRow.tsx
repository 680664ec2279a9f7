import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAdapters } from '../../hooks/useAdapters';
import type { OptionPickerProps } from '../../types/adapters/views';

interface SettingRowProps<Value extends string> extends Omit<
  OptionPickerProps<Value>,
  'onDismiss'
> {
  icon: LucideIcon;
}

/** A list row that shows the selected option and opens the platform's picker. */
export function SettingRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onSelect,
}: SettingRowProps<Value>): ReactNode {
  const { OptionPicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={title}
          options={options}
          value={value}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onSelect(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
