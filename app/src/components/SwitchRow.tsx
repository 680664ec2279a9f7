import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import designTokens from '../config/designTokens.json';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A card with one switch. Pressing the label toggles it too. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const thumbColor = designTokens.brandColors.white;
  return (
    <Card isFlush className="flex-row items-center pr-4">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        {!isCompact && <Icon icon={icon} color="accent" />}
        <AppText variant="heading" className="flex-1">
          {label}
        </AppText>
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        color={thumbColor}
        thumbColor={thumbColor}
        trackColor={{ true: colors.primary, false: colors.fieldBorder }}
        ios_backgroundColor={colors.fieldBorder}
        style={{ alignSelf: 'center' }}
      />
    </Card>
  );
}
