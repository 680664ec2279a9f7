import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the footer that stays above the keyboard; 0 without a footer. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** The main action: stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: header ? 0 : insets.top }}>
      {header}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View className="flex-1">{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
            <View
              className="gap-2 px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
