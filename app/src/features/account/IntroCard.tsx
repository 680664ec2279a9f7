import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { TurtleShape } from '../../components/illustrations/TurtleShape';
import designTokens from '../../config/designTokens.json';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const { brandColors } = designTokens;

/** The gradient card at the top of a page of text. */
export function IntroCard({ title, message }: { title: string; message: string }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View className="overflow-hidden rounded-sheet bg-brand-base">
      <GradientFill gradient="hero" />
      <View className="flex-row items-center gap-2 p-5">
        <View className="flex-1 gap-2">
          <AppText role="heading" variant="title" color="white">
            {title}
          </AppText>
          <AppText variant="callout" color="white">
            {message}
          </AppText>
        </View>
        {!isCompact && (
          <View aria-hidden>
            <Svg width={104} height={104} viewBox="-90 -90 180 180">
              <TurtleShape skinColor={brandColors.light} />
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}
