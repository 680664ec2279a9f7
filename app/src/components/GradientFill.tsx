import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import designTokens from '../config/designTokens.json';

const END_POINTS = { diagonal: { x: 1, y: 1 }, vertical: { x: 0, y: 1 } };

interface GradientFillProps {
  gradient: keyof typeof designTokens.gradients;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, behind later siblings. The parent sets the radius and overflow-hidden. */
export function GradientFill({ gradient, direction = 'diagonal' }: GradientFillProps): ReactNode {
  const { start, middle, end } = designTokens.gradients[gradient];
  return (
    <LinearGradient
      colors={[start, middle, end]}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
