import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../app/src/components/AppText';
import { BottomSheet } from '../../../app/src/components/BottomSheet';
import { Button } from '../../../app/src/components/Button';
import type { DateTimePickerProps } from '../../../app/src/types/adapters/views';
import { Grid } from './Grid';
import { GridOption } from './GridOption';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactNode {
  return (
    <View>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <Grid role="radiogroup" aria-label={label} columnCount={6}>
        {options.map((option) => (
          <GridOption
            key={option}
            text={String(option).padStart(2, '0')}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Grid>
    </View>
  );
}

export function TimeSheet({ title, value, onSelect, onDismiss }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(value.getHours());
  const [minute, setMinute] = useState(value.getMinutes());

  function confirmTime(): void {
    onSelect(new Date(value.getFullYear(), value.getMonth(), value.getDate(), hour, minute));
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={confirmTime} />}
    >
      <NumberGrid label="Hour" options={HOURS} value={hour} onChange={setHour} />
      <NumberGrid label="Minute" options={MINUTES} value={minute} onChange={setMinute} />
    </BottomSheet>
  );
}
