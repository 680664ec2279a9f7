import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../components/TextField';
import {
  MAX_DISPLAY_NAME_LENGTH,
  normalizeDisplayName,
  validateDisplayName,
} from '../../models/auth/displayName';

interface DisplayNameForm {
  fieldProps: TextFieldProps;
  submitForm: () => void;
}

/** Calls onSubmit only with a valid, normalized name. */
export function useDisplayNameForm(
  initialName: string,
  onSubmit: (displayName: string) => void,
): DisplayNameForm {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const displayName = normalizeDisplayName(text);
  const errorCode = validateDisplayName(displayName);

  function submitForm(): void {
    setIsSubmitted(true);
    if (errorCode === null) onSubmit(displayName);
  }

  return {
    submitForm,
    fieldProps: {
      label: t('account.name.label'),
      hint: t('account.name.hint'),
      error:
        isSubmitted && errorCode !== null
          ? t(`account.name.errors.${errorCode}`, { maxLength: MAX_DISPLAY_NAME_LENGTH })
          : undefined,
      icon: UserRound,
      value: text,
      autoComplete: 'name',
      autoCapitalize: 'words',
      autoCorrect: false,
      enterKeyHint: 'done',
      onChangeText: setText,
      onSubmitEditing: submitForm,
    },
  };
}
