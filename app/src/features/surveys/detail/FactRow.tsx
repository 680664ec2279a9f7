import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

interface FactRowProps {
  icon: LucideIcon;
  label: string;
  /** Null hides the row. */
  value: string | null;
}

export function FactRow({ icon, label, value }: FactRowProps): ReactNode {
  if (value === null) {
    return null;
  }
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon icon={icon} size={18} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="callout" color="muted" className="shrink">
          {label}
        </AppText>
        <AppText variant="callout" font="semibold" className="shrink">
          {value}
        </AppText>
      </View>
    </View>
  );
}
