import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ModalWindow } from '../../components/ModalWindow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface FullScreenWindowProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Frames a map that fills the screen. Open while mounted. */
export function FullScreenWindow({
  title,
  subtitle,
  footer,
  onDismiss,
  children,
}: FullScreenWindowProps): ReactNode {
  const { t } = useTranslation();
  const closeButton = (
    <IconButton icon={Minimize2} label={t('site.map.closeFullScreen')} onPress={onDismiss} />
  );
  return (
    <ModalWindow label={t('site.map.fullScreen')} onDismiss={onDismiss}>
      <Screen
        header={<ScreenHeader title={title} subtitle={subtitle} leading={closeButton} />}
        footer={footer}
      >
        {children}
      </Screen>
    </ModalWindow>
  );
}
