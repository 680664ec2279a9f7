import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={14} />
      </View>
      <AppText role="alert" variant="caption" font="medium" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
