import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useOptionPicker } from '../../components/useOptionPicker';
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
  ...pickerProps
}: SettingRowProps<Value>): ReactNode {
  const { selectedLabel, openPicker, pickerElement } = useOptionPicker(pickerProps);
  return (
    <>
      <ListRow icon={icon} title={pickerProps.title} value={selectedLabel} onPress={openPicker} />
      {pickerElement}
    </>
  );
}
