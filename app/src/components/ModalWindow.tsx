import { createContext, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { ThemeScope } from '../providers/ThemeScope';

/** The state of the enclosing ModalWindow; null outside one. */
export const ModalStateContext = createContext<'opening' | 'shown' | null>(null);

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
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={() => onDismiss()}
    >
      <ModalStateContext value={isShown ? 'shown' : 'opening'}>
        <ThemeScope>{children}</ThemeScope>
      </ModalStateContext>
    </Modal>
  );
}
