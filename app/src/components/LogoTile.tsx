import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientFill } from './GradientFill';
import { LogoMark } from './LogoMark';

export function LogoTile(): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-field">
      <GradientFill gradient="logo" />
      <LogoMark size={28} />
    </View>
  );
}
