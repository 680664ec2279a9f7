import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

interface SubmitButtonProps {
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** Ignores the second tap of a double tap on Next, whose position it takes: Submit is final. */
export function SubmitButton({ isSubmitting, onSubmit }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isTappable, setIsTappable] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTappable(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View pointerEvents={isTappable ? 'auto' : 'none'}>
      <Button label={t('review.submit')} isLoading={isSubmitting} onPress={onSubmit} />
    </View>
  );
}
