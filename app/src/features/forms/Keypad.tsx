import { cx } from 'class-variance-authority';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

interface KeyButtonProps {
  label?: string;
  isDigit?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function KeyButton({ label, isDigit = false, onPress, children }: KeyButtonProps): ReactNode {
  const { haptics } = useAdapters();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        haptics.playFeedback('tap');
        onPress();
      }}
      className={cx('flex-1 rounded-button', isDigit ? 'bg-tint' : 'bg-card')}
      contentClassName={cx('items-center justify-center', isCompact ? 'h-touch' : 'h-16')}
    >
      {children}
    </Touchable>
  );
}

interface KeypadProps {
  onDigit: (digit: number) => void;
  onBackspace: () => void;
  onClear: () => void;
}

/** Keys that are larger than the system keyboard's, for wet hands. */
export function Keypad({ onDigit, onBackspace, onClear }: KeypadProps): ReactNode {
  const { t } = useTranslation();

  function renderDigit(digit: number): ReactNode {
    return (
      <KeyButton key={digit} isDigit onPress={() => onDigit(digit)}>
        <AppText variant="title" font="bold">
          {digit}
        </AppText>
      </KeyButton>
    );
  }

  return (
    <View className="gap-2">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-2">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <KeyButton onPress={onClear}>
          <AppText variant="subtitle" font="bold" color="muted">
            {t('wizard.keypad.clear')}
          </AppText>
        </KeyButton>
        {renderDigit(0)}
        <KeyButton label={t('wizard.keypad.backspace')} onPress={onBackspace}>
          <Icon icon={Delete} color="muted" size={26} />
        </KeyButton>
      </View>
    </View>
  );
}
