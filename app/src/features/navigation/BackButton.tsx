import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

/** A screen opened by a link has no history, and returns to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />;
}
