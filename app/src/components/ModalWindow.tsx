import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { ThemeScope } from '../providers/ThemeScope';

interface ModalWindowProps {
  label: string;
  /** Called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A transparent, edge-to-edge window that is open while mounted. iOS presents one modal per parent,
 * so a second one must be rendered among the first one's children, and must close before it does.
 */
export function ModalWindow({ label, onDismiss, children }: ModalWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onDismiss()}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
