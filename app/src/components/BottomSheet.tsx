import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { SheetScrollView } from './SheetScrollView';
import { useSheetMotion } from './useSheetMotion';

const MIN_TOP_GAP = 16;

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the sheet from resizing as its content changes, as search results do. */
  isFullHeight?: boolean;
  /** Removes side padding and gap, for ListRows. */
  isFlush?: boolean;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet({
  title,
  onDismiss,
  footer,
  isFullHeight = false,
  isFlush = false,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { slideStyle, dragGesture } = useSheetMotion(onDismiss);
  const sizeStyle = {
    flexShrink: 1,
    flexGrow: isFullHeight ? 1 : 0,
    marginTop: insets.top + MIN_TOP_GAP,
  };

  return (
    <ModalWindow label={title} onDismiss={onDismiss}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.window}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onDismiss()}
            className="absolute inset-0 bg-scrim"
          />
          <Animated.View style={[sizeStyle, slideStyle]}>
            <View
              onAccessibilityEscape={onDismiss}
              className="shrink grow rounded-t-sheet bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-4 py-2">
                  <View className="h-1 w-11 self-center rounded-full bg-border" />
                  <View className="flex-row items-center gap-3 pt-1">
                    <AppText role="heading" variant="title" className="flex-1">
                      {title}
                    </AppText>
                    <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
                  </View>
                </View>
              </GestureDetector>
              <SheetScrollView isFlush={isFlush}>{children}</SheetScrollView>
              {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, justifyContent: 'flex-end' } });
