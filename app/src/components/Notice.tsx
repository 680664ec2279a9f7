import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToneFill } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS = { primary: Info, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  /** Null leaves the icon out, for a notice beside a badge that already shows it. */
  icon?: LucideIcon | null;
  action?: { label: string; onPress: () => void };
  /** False for a notice that reports no change, such as one in a list row. */
  isAnnounced?: boolean;
}

export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = true,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={cx('rounded-field pr-1', !isCompact && 'flex-row items-center')}
      style={{ backgroundColor: getToneFill(colors, tone) }}
    >
      <View className={cx('flex-row gap-2 py-3 pl-3 pr-2', !isCompact && 'flex-1')}>
        {icon && <Icon icon={icon} color={tone} size={18} />}
        <AppText variant="caption" font="medium" color={tone} className="flex-1">
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} tone={tone} className={cx(isCompact && 'self-end')} />}
    </View>
  );
}
