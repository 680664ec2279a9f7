import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { GradientFill } from '../../components/GradientFill';
import designTokens from '../../config/designTokens.json';

/** The hero gradient with two faint waves. Fills its parent, behind later siblings. */
export function WaveBackdrop(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <GradientFill gradient="hero" />
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <G fill={designTokens.brandColors.sky} fillOpacity={0.08}>
            <Path d="M0 58C14 48 28 52 46 59S82 66 100 54V100H0Z" />
            <Path d="M0 76C18 66 36 68 54 73S86 79 100 72V100H0Z" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
