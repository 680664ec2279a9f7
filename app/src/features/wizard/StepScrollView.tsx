import { cx } from 'class-variance-authority';
import { createContext, useCallback, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScreenScrollView } from '../../components/ScreenScrollView';

const TOP_CLEARANCE = 24;

/** Scrolls the enclosing StepScrollView to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

export function StepScrollView({
  isFlush = false,
  children,
  ...scrollViewProps
}: Omit<ComponentProps<typeof ScreenScrollView>, 'ref'>): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View | null) => {
    if (view && contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_CLEARANCE), animated: false }),
      );
    }
  }, []);

  return (
    <ScreenScrollView ref={scrollViewRef} isFlush {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} className={cx('grow', !isFlush && 'gap-3 p-4')}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScreenScrollView>
  );
}
