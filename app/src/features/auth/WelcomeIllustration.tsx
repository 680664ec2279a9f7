import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { TurtleShape } from '../../components/illustrations/TurtleShape';
import designTokens from '../../config/designTokens.json';

const { brandColors } = designTokens;
const MIN_HEIGHT = 96;
const MAX_HEIGHT = 280;

/** Takes the height that the text and form leave, and is omitted below MIN_HEIGHT. */
export function WelcomeIllustration(): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-4 grow"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <View className="justify-center" style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={Math.min(height, MAX_HEIGHT)} viewBox="-145 -120 290 225">
            <TurtleShape skinColor={brandColors.light} shellColor={brandColors.dark} />
            <G
              fill={brandColors.white}
              fillOpacity={0.1}
              stroke={brandColors.white}
              strokeOpacity={0.35}
            >
              <Circle cx={108} cy={-92} r={8} />
              <Circle cx={123} cy={-53} r={4.5} />
              <Circle cx={101} cy={-25} r={11} />
              <Circle cx={128} cy={11} r={5.5} />
            </G>
          </Svg>
        </View>
      )}
    </View>
  );
}
