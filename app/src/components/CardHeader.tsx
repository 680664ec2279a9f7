import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface CardHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, trailing }: CardHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
