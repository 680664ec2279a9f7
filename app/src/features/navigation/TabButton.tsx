import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, isSelected, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      // iOS has no trait for the tab role, so VoiceOver would read the tab as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="flex-1 rounded-field"
      contentClassName="items-center gap-0.5 py-2"
    >
      <View
        className={cx(
          'h-9 w-9 items-center justify-center rounded-full',
          isSelected ? 'bg-tint' : 'bg-card',
        )}
      >
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="tab" color={color} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
