import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField } from '../../components/TextField';
import {
  normalizeCoordinateInput,
  parseCoordinatePair,
  resolveHemisphere,
  setHemisphere,
  setPairHemisphere,
  type CoordinateInput,
  type CoordinateInputs,
  type Hemisphere,
} from '../../models/site/coordinateInputs';
import type { Axis } from '../../models/site/parseCoordinate';
import { HemisphereControl } from './HemisphereControl';

const MAX_TEXT_LENGTH = 80;
// Unlike the decimal pad, both have the space that separates degrees from minutes.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

interface CoordinateFieldProps<FieldAxis extends Axis> {
  axis: FieldAxis;
  value: CoordinateInput<FieldAxis>;
  hint?: string;
  error?: string;
  onChange: (value: CoordinateInput<FieldAxis>) => void;
  /** The user entered both coordinates in this field. */
  onPairChange: (inputs: CoordinateInputs) => void;
}

export function CoordinateField<FieldAxis extends Axis>({
  axis,
  value,
  hint,
  error,
  onChange,
  onPairChange,
}: CoordinateFieldProps<FieldAxis>): ReactNode {
  const { t } = useTranslation();
  // Half-typed text such as "-" or "12.08, -6" is neither an error nor a complete pair.
  const [isTyping, setIsTyping] = useState(false);

  function commitText(text: string): void {
    const pair = parseCoordinatePair(text);
    setIsTyping(false);
    if (pair) {
      onPairChange(pair);
    } else {
      onChange(normalizeCoordinateInput({ ...value, text }, axis));
    }
  }

  function handleChangeText(text: string): void {
    const isPasted = text.length > value.text.length + 1;
    if (isPasted) {
      commitText(text);
    } else {
      setIsTyping(true);
      onChange({ ...value, text });
    }
  }

  function handleHemisphereChange(hemisphere: Hemisphere<FieldAxis>): void {
    // A typed pair is split first, because splitting it on blur would reset the hemisphere.
    const pair = parseCoordinatePair(value.text);
    if (pair) {
      onPairChange(setPairHemisphere(pair, hemisphere));
    } else {
      onChange(setHemisphere(value, hemisphere));
    }
  }

  return (
    <TextField
      label={t(`site.coordinates.${axis}`)}
      value={value.text}
      hint={hint}
      error={isTyping ? undefined : error}
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={handleChangeText}
      onBlur={isTyping ? () => commitText(value.text) : undefined}
      trailing={
        <HemisphereControl
          axis={axis}
          value={resolveHemisphere(value, axis)}
          onChange={handleHemisphereChange}
        />
      }
    />
  );
}
