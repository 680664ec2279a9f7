import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../../types/adapters/views';

const DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onSelect(selectedValue)} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={DISPLAY_BY_MODE[mode]}
          value={selectedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant={colorScheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
    </BottomSheet>
  );
}
