import { useContext, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { ModalStateContext } from './ModalWindow';

// Android reports onShow just before the modal's window gains focus.
const WINDOW_FOCUS_DELAY_MS = 100;

/**
 * Returns the input's autoFocus prop. In a modal it returns false and focuses the input later,
 * because Android opens no keyboard for a window that does not have focus yet.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const modalState = useContext(ModalStateContext);

  useEffect(() => {
    if (!isEnabled || modalState !== 'shown') {
      return;
    }
    const timeoutId = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [inputRef, isEnabled, modalState]);

  return isEnabled && modalState === null;
}
