import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import designTokens from '../config/designTokens.json';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SetFocusedInputContext } from './SheetScrollView';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'className' | 'style' | 'maxFontSizeMultiplier'> {
  ref?: Ref<TextInput | null>;
  icon?: LucideIcon;
  /** tagline scales less with the phone's text size, so that a long value stays visible. */
  variant?: 'body' | 'tagline';
  /** A unit symbol, shown after the text. */
  suffix?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
}

export function TextField({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  variant = 'body',
  suffix,
  trailing,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [focusState, setFocusState] = useState<'idle' | 'focused'>('idle');
  const state = error === undefined ? focusState : 'invalid';
  const setFocusedInput = useContext(SetFocusedInputContext);
  const inputRef = useRef<TextInput>(null);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className={getFieldBoxClassName({ state, className: 'flex-row items-center' })}>
        {icon && (
          <View pointerEvents="none" className="absolute left-3.5">
            <Icon icon={icon} size={18} />
          </View>
        )}
        <TextInput
          ref={inputRef}
          autoFocus={isFocusedOnMount}
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          maxFontSizeMultiplier={designTokens.typeScale[variant].maxScale}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={cx(
            'min-w-0 flex-1 pr-2 font-medium text-foreground',
            variant === 'body' ? 'text-body' : 'text-tagline',
            icon ? 'pl-10' : 'pl-3.5',
            // iOS draws a single line too low when lineHeight exceeds the font's own.
            inputProps.multiline ? 'min-h-24 py-3' : 'min-h-touch py-2 leading-[20px]',
          )}
          onFocus={(event) => {
            setFocusState('focused');
            setFocusedInput?.(inputRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocusState('idle');
            setFocusedInput?.(null);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText aria-hidden variant="callout" color="muted" className="pr-3.5">
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}
