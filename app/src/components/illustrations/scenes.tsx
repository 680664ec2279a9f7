import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import designTokens from '../../config/designTokens.json';
import { FishShape } from './FishShape';
import { TurtleShape } from './TurtleShape';

// Each scene is drawn inside a circle of radius 100 around the origin.

const { white, light, sky, bright, base, deep, coral, sand } = designTokens.brandColors;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const SPINE_ANGLES = [-150, -120, -60, -30, 0, 30, 60, 90, 120, 150, 180];

export function TurtleScene(): ReactNode {
  return (
    <G transform="scale(0.84)">
      <TurtleShape />
    </G>
  );
}

export function BuoyScene(): ReactNode {
  return (
    <G>
      <Path d="M-74-18a10 10 0 0 1 4-19a15 15 0 0 1 28-3a11 11 0 0 1 2 22Z" fill={white} />
      <Path d="M-97 24Q-73 10-48 24T0 24T48 24T97 24A100 100 0 0 1-97 24Z" fill={light} />
      <G transform="translate(6 0) rotate(9)">
        <Path d="M-19 22L-8-38H8L19 22Z" fill={coral} />
        <Path d="M-15 0L-12-17H12L15 0Z" fill={white} />
        <Path d="M-32 18H32Q32 44 0 44T-32 18Z" fill={base} />
        <Circle cy={-48} r={8} fill={sand} />
        <Path d="M-11-39H11" {...LINE_PROPS} stroke={base} strokeWidth={5} />
        <Path
          d="M18-60Q25-49 18-38M30-68Q42-49 30-30"
          {...LINE_PROPS}
          stroke={bright}
          strokeWidth={3.5}
          strokeDasharray="1 7"
        />
      </G>
      <Path d="M-92 39Q-69 51-46 39T0 39T46 39T92 39A100 100 0 0 1-92 39Z" fill={sky} />
      <FishShape transform="translate(-22 70) scale(0.55)" color={base} />
    </G>
  );
}

export function PufferfishScene(): ReactNode {
  return (
    <G transform="translate(2 6)">
      {SPINE_ANGLES.map((angle) => (
        <Path key={angle} d="M-7-43L0-61L7-43Z" transform={`rotate(${angle})`} fill={bright} />
      ))}
      <Path d="M-40 0L-74-20Q-66 0-74 20Z" fill={bright} />
      <Circle r={47} fill={sky} />
      <Path d="M-46 10Q0 24 46 10A47 47 0 0 1-46 10Z" fill={white} />
      <Path d="M-16 4Q-34-8-34 8Q-30 20-16 4Z" fill={base} />
      <Circle cx={4} cy={-14} r={12} fill={white} />
      <Circle cx={30} cy={-14} r={10} fill={white} />
      <Circle cx={6} cy={-13} r={5} fill={deep} />
      <Circle cx={30} cy={-13} r={4.5} fill={deep} />
      <Circle cx={20} cy={12} r={5.5} fill={deep} stroke={coral} strokeWidth={3.5} />
      <Circle cx={64} cy={-46} r={6} {...LINE_PROPS} stroke={sky} strokeWidth={2.5} />
      <Circle cx={50} cy={-68} r={4} {...LINE_PROPS} stroke={sky} strokeWidth={2.5} />
    </G>
  );
}

export function SearchScene(): ReactNode {
  return (
    <G>
      <Path d="M22 22L56 56" {...LINE_PROPS} stroke={bright} strokeWidth={16} />
      <Circle cx={-12} cy={-12} r={46} fill={light} stroke={bright} strokeWidth={10} />
      <Path d="M-42-18A31 31 0 0 1-18-42" {...LINE_PROPS} stroke={white} strokeWidth={5} />
      <Circle cx={-14} cy={4} r={8} {...LINE_PROPS} stroke={base} strokeWidth={3} />
      <Circle cx={3} cy={-12} r={5} {...LINE_PROPS} stroke={base} strokeWidth={3} />
      <Circle cx={-7} cy={-27} r={3} fill={base} />
      <FishShape transform="translate(66 -22) rotate(-18) scale(0.7)" color={coral} />
      <FishShape transform="translate(-26 66) scale(-0.55 0.55)" color={sky} />
    </G>
  );
}

export function ReefScene(): ReactNode {
  return (
    <G>
      <Path
        d="M-38 64V8M-38 44Q-62 40-62 14M-38 30Q-18 26-18 6M-38 12Q-48 6-48-8M-62 26Q-74 24-76 12"
        {...LINE_PROPS}
        stroke={coral}
        strokeWidth={9}
      />
      <Path d="M42 64Q30 46 42 30T42-2" {...LINE_PROPS} stroke={bright} strokeWidth={8} />
      <Path
        d="M60 62Q70 48 61 37T65 14M24 66Q16 54 22 42"
        {...LINE_PROPS}
        stroke={sky}
        strokeWidth={8}
      />
      <Path d="M-80 60Q-42 48 0 60T80 60A100 100 0 0 1-80 60Z" fill={sand} />
      <FishShape transform="translate(4 -36) scale(1.05)" color={bright} />
      <FishShape transform="translate(-46 -54) scale(0.5)" color={sky} />
      <Circle cx={44} cy={-48} r={4} {...LINE_PROPS} stroke={sky} strokeWidth={2.5} />
      <Circle cx={50} cy={-64} r={5.5} {...LINE_PROPS} stroke={sky} strokeWidth={2.5} />
    </G>
  );
}
