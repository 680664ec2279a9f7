import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useLocale } from '../../hooks/useLocale';
import { convertQuantityInput, type QuantityInput } from '../../models/input/numberInput';
import { getUnitSymbol, type Quantity } from '../../models/units';

const MAX_TEXT_LENGTH = 20;

interface QuantityFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'suffix'> {
  quantity: Quantity;
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
}

/** A length, area or weight in the user's units. value changes only when the user types. */
export function QuantityField({
  quantity,
  value,
  onChange,
  ...textFieldProps
}: QuantityFieldProps): ReactNode {
  const { units, decimalSeparator } = useLocale();
  const shownInput = convertQuantityInput(value, quantity, units, decimalSeparator);
  return (
    <TextField
      inputMode="decimal"
      // On iOS this adds a Done bar to the number pad, which has no return key.
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      suffix={getUnitSymbol(quantity, shownInput.units)}
      value={shownInput.text}
      onChangeText={(text) => onChange({ text, units: shownInput.units })}
      {...textFieldProps}
    />
  );
}
