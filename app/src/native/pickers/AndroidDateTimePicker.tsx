import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../types/adapters/views';

export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DateTimePickerProps): null {
  const selectValue = useEffectEvent(onSelect);
  // An effect event, because opening the dialog again on a render would reset its selection.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedValue) => selectValue(selectedValue),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
