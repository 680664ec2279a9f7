import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useTheme } from '../../hooks/useTheme';
import type { OptionPickerProps } from '../../types/adapters/views';

export function IosOptionPicker<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A wheel has no empty state: without a value it rests on the first option.
  const [selectedValue, setSelectedValue] = useState(value ?? options[0]?.value);

  function confirmSelection(): void {
    if (selectedValue === undefined) onDismiss();
    else onSelect(selectedValue);
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
    >
      <Picker<Value>
        accessibilityLabel={title}
        selectedValue={selectedValue}
        onValueChange={(optionValue) => setSelectedValue(optionValue)}
        itemStyle={{ color: colors.foreground }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </BottomSheet>
  );
}
