import MapIcon from 'lucide-react-native/icons/map';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import designTokens from '../../config/designTokens.json';
import { useTheme } from '../../hooks/useTheme';

/** Covers the map's area in the colour of the sea, while there is no map to show. */
export function MapPlaceholder({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-2 px-4"
      style={{ backgroundColor: designTokens.mapColors[colorScheme].sea }}
    >
      <Icon icon={MapIcon} size={28} />
      <AppText variant="subtitle" font="semibold" color="primary" className="text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
