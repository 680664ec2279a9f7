import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import designTokens from '../config/designTokens.json';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalWindow } from './ModalWindow';

const MAX_HEIGHT_FRACTION = 0.88;
const REGULAR_MARGIN = 26;
const COMPACT_MARGIN = 12;

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'primary' | 'danger';
  isConfirming?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Notices, shown above the message. */
  children?: ReactNode;
}

/** Open while mounted. Uses Paper's Modal, because its Dialog labels the backdrop in English. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  tone = 'primary',
  isConfirming = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  // While an input has focus, a ScrollView spends the first tap on dismissing the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  function handleDismiss(): void {
    if (!isConfirming) {
      onCancel();
    }
  }

  return (
    <ModalWindow label={title} onDismiss={handleDismiss}>
      <Modal
        visible
        onDismiss={handleDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={{
          marginHorizontal: isCompact ? COMPACT_MARGIN : REGULAR_MARGIN,
          borderRadius: designTokens.radii.sheet,
          backgroundColor: colors.card,
        }}
      >
        <View className="pt-6" style={{ maxHeight }}>
          <ScrollView alwaysBounceVertical={false} persistentScrollbar>
            <View className="gap-3 px-5 pb-2">
              {!isCompact && <IconTile icon={icon} tone={tone} size="large" />}
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {children}
              <AppText color="muted">{message}</AppText>
            </View>
          </ScrollView>
          <View className="gap-2 px-5 pb-5 pt-3">
            <Button
              label={confirmLabel}
              variant={tone}
              isLoading={isConfirming}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              label={t('common.cancel')}
              variant="outline"
              isDisabled={isConfirming}
              onPress={onCancel}
            />
          </View>
        </View>
      </Modal>
    </ModalWindow>
  );
}
