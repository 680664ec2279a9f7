import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../config/theme';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a flush Card or BottomSheet. */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'small' : 'medium'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText font="semibold" color={tone === 'danger' ? 'danger' : 'foreground'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="callout" color="muted" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" size={18} />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} contentClassName={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
