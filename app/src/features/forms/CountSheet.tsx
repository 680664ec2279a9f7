import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { appendDigit, removeLastDigit } from '../../models/input/keypadInput';
import { Keypad } from './Keypad';
import { useNumberErrorMessage } from './useNumberErrorMessage';

export interface CountProps {
  /** What is counted. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Offers to add the typed number to value, as well as to replace it. */
  canAdd?: boolean;
  onChange: (value: number) => void;
}

interface CountSheetProps extends CountProps {
  onDismiss: () => void;
}

export function CountSheet(props: CountSheetProps): ReactNode {
  const { label, value, min, max, canAdd = false, onChange, onDismiss } = props;
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const getNumberErrorMessage = useNumberErrorMessage();
  const [typedValue, setTypedValue] = useState<number | null>(null);

  const isEmpty = typedValue === null;
  const enteredValue = typedValue ?? 0;
  const sum = value + enteredValue;
  const isAddShown = canAdd && value > 0;
  const isOutOfRange = !isEmpty && (enteredValue < min || enteredValue > max);

  function getStatusText(): string {
    if (isOutOfRange) {
      return getNumberErrorMessage({ code: 'outOfRange', range: { min, max } });
    }
    if (!isAddShown || isEmpty) {
      return value === 0 ? t('wizard.keypad.prompt') : t('wizard.keypad.current', { value });
    }
    return sum > max
      ? t('wizard.keypad.sumTooLarge', { max })
      : t('wizard.keypad.sum', { value, enteredValue, sum });
  }

  const statusText = getStatusText();
  useAnnouncement(isOutOfRange ? statusText : undefined);

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('wizard.keypad.set')}
        variant={isAddShown ? 'outline' : 'primary'}
        isDisabled={isEmpty || isOutOfRange}
        onPress={() => onChange(enteredValue)}
        className="grow"
      />
      {isAddShown && (
        <Button
          label={t('wizard.keypad.add')}
          isDisabled={isEmpty || sum > max}
          onPress={() => onChange(sum)}
          className="grow"
        />
      )}
    </View>
  );

  return (
    <BottomSheet title={label} footer={actions} onDismiss={onDismiss}>
      <View accessible className="items-center">
        <AppText variant="hero" color={isEmpty ? 'muted' : 'foreground'}>
          {formatNumber(enteredValue)}
        </AppText>
        <AppText
          variant="subtitle"
          font="semibold"
          color={isOutOfRange ? 'danger' : 'muted'}
          className="text-center"
        >
          {statusText}
        </AppText>
      </View>
      <Keypad
        onDigit={(digit) => setTypedValue((current) => appendDigit(current, digit, max))}
        onBackspace={() => setTypedValue(removeLastDigit)}
        onClear={() => setTypedValue(null)}
      />
    </BottomSheet>
  );
}
