import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Stepper } from '../../components/Stepper';
import { useAdapters } from '../../hooks/useAdapters';
import { CountSheet, type CountProps } from './CountSheet';

/** A stepper whose value opens a keypad. */
export function CountStepper({ canAdd, ...countProps }: CountProps): ReactNode {
  const { haptics } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function applyTypedCount(count: number): void {
    haptics.playFeedback('tap');
    setIsSheetOpen(false);
    countProps.onChange(count);
  }

  return (
    <>
      <Stepper {...countProps} onPressValue={openSheet} />
      {isSheetOpen && (
        <CountSheet
          {...countProps}
          canAdd={canAdd}
          onChange={applyTypedCount}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
