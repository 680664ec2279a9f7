import { cx } from 'class-variance-authority';
import { createContext, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

// Room below the input for its hint or error.
const INPUT_CLEARANCE = 32;

/** Tells the enclosing SheetScrollView which input has focus; null outside one. */
export const SetFocusedInputContext = createContext<((input: TextInput | null) => void) | null>(
  null,
);

interface SheetScrollViewProps {
  isFlush: boolean;
  children: ReactNode;
}

/**
 * The body of a BottomSheet. It keeps the focused input visible as the keyboard shrinks it.
 * KeyboardAwareScrollView assumes a frame that does not move, and would scroll too far.
 */
export function SheetScrollView({ isFlush, children }: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [focusedInput, setFocusedInput] = useState<TextInput | null>(null);

  function scrollToFocusedInput(viewportHeight: number): void {
    if (!focusedInput || !contentRef.current) {
      return;
    }
    focusedInput.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflowHeight = top + height + INPUT_CLEARANCE - viewportHeight;
      if (overflowHeight > 0) {
        scrollViewRef.current?.scrollTo({ y: Math.min(top, overflowHeight), animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => scrollToFocusedInput(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} className={cx('pb-4', !isFlush && 'gap-3 px-4')}>
        <SetFocusedInputContext value={setFocusedInput}>{children}</SetFocusedInputContext>
      </View>
    </ScrollView>
  );
}
