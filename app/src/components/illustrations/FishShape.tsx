import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import designTokens from '../../config/designTokens.json';

const { brandColors } = designTokens;

interface FishShapeProps {
  transform: string;
  color: string;
}

/** A fish, 54 units long, that faces right and is centred on the origin. */
export function FishShape({ transform, color }: FishShapeProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-15 0L-28-11Q-24 0-28 11ZM-6-9Q0-21 11-11Z" fill={color} />
      <Path d="M-18 0C-8-16 16-17 26 0C16 17-8 16-18 0Z" fill={color} />
      <Path
        d="M6-9Q1 0 6 9M-5-6Q-8 0-5 6"
        fill="none"
        stroke={brandColors.white}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={16} cy={-2} r={2.2} fill={brandColors.deep} />
    </G>
  );
}
