import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import designTokens from '../config/designTokens.json';

/** The white wave and check mark, for use on a gradient. */
export function LogoMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path
          d="M4 9c2-2.6 4-2.6 6 0s4 2.6 6 0 4-2.6 6 0 4 2.6 6 0M9.5 20.5l5 5 8.5-9"
          fill="none"
          stroke={designTokens.brandColors.white}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
