import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface FooterMessageProps {
  message: string;
  color: 'muted' | 'danger';
  icon?: LucideIcon;
}

/** A status line above the main action. Smaller than a Notice, since a footer does not scroll. */
export function FooterMessage({
  message,
  color,
  icon = CircleAlert,
}: FooterMessageProps): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2">
      <Icon icon={icon} color={color} size={16} />
      <AppText
        variant="subtitle"
        font={color === 'danger' ? 'semibold' : 'regular'}
        color={color}
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}
