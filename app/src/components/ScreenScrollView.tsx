import { cx } from 'class-variance-authority';
import { useContext, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from './Screen';

// Room below the caret for the rest of the field and its error.
const CARET_CLEARANCE = 64;

interface ScreenScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** Removes the page padding and gap, for content that reaches the screen's edges. */
  isFlush?: boolean;
}

/** The scrolling body of a Screen. It keeps the focused field above the keyboard and footer. */
export function ScreenScrollView({
  isFlush = false,
  children,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: footerHeight > 0 ? 0 : insets.bottom }}
      {...scrollViewProps}
    >
      <View className={cx('grow', !isFlush && 'gap-3 p-4')}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
