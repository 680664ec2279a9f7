import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Separates the rows of a flush Card. */
export function Divider(): ReactNode {
  return <View className="mx-4 h-px bg-border" />;
}
