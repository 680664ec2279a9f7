import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Field, getFieldBoxClassName, type FieldProps } from '../../components/Field';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '../../models/auth/signInInput';

interface CodeFieldProps extends FieldProps {
  digits: string;
  onChange: (digits: string) => void;
}

/** One invisible input lies over the digit boxes, so that paste and autofill work as usual. */
export function CodeField({ digits, onChange, ...fieldProps }: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBoxClassName(index: number): string {
    const isActive = isFocused && index === digits.length;
    const validState = isActive ? 'focused' : 'idle';
    return getFieldBoxClassName({
      state: fieldProps.error === undefined ? validState : 'invalid',
      className: ['h-14 items-center justify-center', isActive && 'border-2'],
    });
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View key={index} className="flex-1">
              <View className={getBoxClassName(index)}>
                <AppText variant="title">{digits[index]}</AppText>
              </View>
            </View>
          ))}
        </View>
        {/* maxLength would truncate pasted text, and iOS ignores touches below opacity 0.01. */}
        <TextInput
          autoFocus
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={digits}
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
