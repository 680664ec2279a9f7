import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalWindow } from './ModalWindow';
import { Notice } from './Notice';

const MAX_HEIGHT_FRACTION = 0.8;

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'primary' | 'danger';
  isConfirming?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Notices, shown below the message. */
  children?: ReactNode;
}

/** Open while mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'primary',
  isConfirming = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  function handleDismiss(): void {
    if (!isConfirming) {
      onCancel();
    }
  }

  return (
    <ModalWindow label={title} onDismiss={handleDismiss}>
      <Dialog visible onDismiss={handleDismiss}>
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
          <View className="gap-3 px-5 pb-5">
            <IconTile icon={icon} tone={tone} size="large" />
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
            {children}
            {error !== undefined && <Notice tone="danger" message={error} />}
            <View className="gap-2 pt-2">
              <Button
                label={confirmLabel}
                variant={tone}
                isLoading={isConfirming}
                isDisabled={isConfirmDisabled}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="outline"
                isDisabled={isConfirming}
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </Dialog>
    </ModalWindow>
  );
}
