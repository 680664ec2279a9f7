import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { BuoyScene, PufferfishScene, ReefScene, SearchScene, TurtleScene } from './scenes';

const SCENES = {
  turtle: TurtleScene,
  reef: ReefScene,
  search: SearchScene,
  offline: BuoyScene,
  error: PufferfishScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={100} fill={colors.tint} />
        <Scene />
      </Svg>
    </View>
  );
}
