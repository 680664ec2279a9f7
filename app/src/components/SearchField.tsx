import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextFieldProps, 'icon' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
      className="rounded-field"
      contentClassName="h-touch w-touch items-center justify-center"
    >
      <Icon icon={X} color="muted" size={18} />
    </Touchable>
  );
  return (
    <TextField
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
