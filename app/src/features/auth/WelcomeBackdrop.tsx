import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GradientFill } from '../../components/GradientFill';
import designTokens from '../../config/designTokens.json';

/** A gradient that ends in brand-deep, and two light rays. Fills its parent. */
export function WelcomeBackdrop(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <View className="h-2/3">
        <GradientFill gradient="welcome" direction="vertical" />
      </View>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M49 0H62L8 100H-22ZM75 0H85L73 100H39Z"
          fill={designTokens.brandColors.white}
          fillOpacity={0.06}
        />
      </Svg>
    </View>
  );
}
