import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import designTokens from '../../config/designTokens.json';

const { brandColors } = designTokens;
const FLIPPERS_PATH =
  'M18-30C44-58 82-40 96 2C72-16 50-18 28-8ZM16 36C34 38 42 54 36 72C24 64 14 56 10 46Z';

interface TurtleShapeProps {
  skinColor?: string;
  shellColor?: string;
}

/** A sea turtle that spans -100 to 100 on both axes of the enclosing Svg. */
export function TurtleShape({
  skinColor = brandColors.sky,
  shellColor = brandColors.base,
}: TurtleShapeProps): ReactNode {
  return (
    <G transform="rotate(32)" fill={skinColor}>
      <Path d={FLIPPERS_PATH} />
      <Path d={FLIPPERS_PATH} transform="scale(-1 1)" />
      <Path d="M-11-38C-20-62-10-80 0-80S20-62 11-38ZM-5 52L0 70 5 52Z" />
      <Path d="M0-44C46-44 48 24 0 58C-48 24-46-44 0-44Z" fill={shellColor} />
      <Path
        d="M-9-30H9L15-16 9-2 14 12 7 27H-7L-14 12-9-2-15-16ZM-9-2H9M9-30L16-41M-9-30L-16-41M15-16L34-18M-15-16L-34-18M14 12L31 16M-14 12L-31 16M7 27L16 43M-7 27L-16 43"
        fill="none"
        stroke={skinColor}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
