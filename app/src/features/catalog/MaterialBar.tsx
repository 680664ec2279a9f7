import type { ReactNode } from 'react';
import { View } from 'react-native';
import { materialValues } from '../../generated/apiSchema';
import type { Material } from '../../types/api';
import { MATERIAL_COLORS } from './materialColors';

interface MaterialBarProps {
  counts: Record<Material, number>;
  height?: number;
}

/** Each material's share of the items, largest first. Decorative: text gives the figures. */
export function MaterialBar({ counts, height = 6 }: MaterialBarProps): ReactNode {
  const materials = materialValues
    .filter((material) => counts[material] > 0)
    .sort((first, second) => counts[second] - counts[first]);
  if (materials.length === 0) {
    return null;
  }
  return (
    <View aria-hidden className="flex-row gap-0.5 overflow-hidden rounded-full" style={{ height }}>
      {materials.map((material) => (
        <View
          key={material}
          className="min-w-1"
          style={{ flex: counts[material], backgroundColor: MATERIAL_COLORS[material] }}
        />
      ))}
    </View>
  );
}
