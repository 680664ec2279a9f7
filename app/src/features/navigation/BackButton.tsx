import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { navigateBack } from './navigateBack';
import { useStartPath } from './useStartPath';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const startPath = useStartPath();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigateBack(startPath)}
    />
  );
}
