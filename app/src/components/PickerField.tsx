import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from './AppText';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  icon?: LucideIcon;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  icon,
  hasChevron = true,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.labelledValue', { label: fieldProps.label, value: text })}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={getFieldBoxClassName({ state: fieldProps.error ? 'invalid' : 'idle' })}
        contentClassName="min-h-touch flex-row items-center gap-2 py-2 pl-3.5 pr-2.5"
      >
        {icon && <Icon icon={icon} size={18} />}
        <AppText font="medium" color={valueText ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </AppText>
        {hasChevron && <Icon icon={ChevronDown} color="muted" size={18} />}
      </Touchable>
    </Field>
  );
}
