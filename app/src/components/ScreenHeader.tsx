import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import designTokens from '../config/designTokens.json';
import { AppText } from './AppText';
import { LogoTile } from './LogoTile';

export type StatusTone = keyof typeof designTokens.statusDotColors;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Draws a status dot before the subtitle. */
  statusTone?: StatusTone;
  /** Replaces the logo, usually with a back button. */
  leading?: ReactNode;
  /** IconButtons. */
  trailing?: ReactNode;
  /** A second line, such as a progress bar or a search field. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  statusTone,
  leading = <LogoTile />,
  trailing,
  children,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-4 py-3">
        <View className="min-h-touch flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <View className="flex-row items-center gap-1.5">
                {statusTone && (
                  <View
                    className="h-2 w-2 rounded-full"
                    style={{ backgroundColor: designTokens.statusDotColors[statusTone] }}
                  />
                )}
                <AppText variant="subtitle" color="muted" className="flex-1">
                  {subtitle}
                </AppText>
              </View>
            )}
          </View>
          {trailing ? <View className="flex-row gap-2">{trailing}</View> : null}
        </View>
        {children}
      </View>
    </View>
  );
}
