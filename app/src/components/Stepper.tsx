import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { StepButton } from './StepButton';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted; part of each button's accessibility label. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Opens number entry. */
  onPressValue: () => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  onPressValue,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <StepButton
        direction="decrease"
        label={t('common.stepper.decrease', { label })}
        isDisabled={value <= min}
        onStep={() => onChange(value - 1)}
      />
      <Touchable
        aria-label={t('common.stepper.typeCount', { label, value })}
        onPress={() => onPressValue()}
        className="rounded-tile"
        contentClassName="min-h-touch min-w-touch items-center justify-center px-1"
      >
        <AppText variant="figure" color={value === 0 ? 'muted' : 'foreground'}>
          {value}
        </AppText>
        <View className="h-0.5 w-7 rounded-full bg-fieldBorder opacity-50" />
      </Touchable>
      <StepButton
        direction="increase"
        label={t('common.stepper.increase', { label })}
        isDisabled={value >= max}
        onStep={() => onChange(value + 1)}
      />
    </View>
  );
}
