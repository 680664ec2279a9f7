import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rankMaterials } from '../../models/impact/rankings';
import type { Material } from '../../types/api';
import { MaterialBar } from '../catalog/MaterialBar';
import { MATERIAL_COLORS } from '../catalog/materialColors';
import { CardText } from './CardText';

const LEGEND_MATERIAL_COUNT = 3;

export function CardMaterials({ counts }: { counts: Record<Material, number> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4 pt-5">
      <View className="rounded-full bg-brand-white p-[3px]">
        <MaterialBar counts={counts} height={16} />
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        {rankMaterials(counts)
          .slice(0, LEGEND_MATERIAL_COUNT)
          .map(({ material, percent }) => (
            <View key={material} className="flex-row items-center gap-2">
              <View
                className="h-3.5 w-3.5 rounded-full border-2 border-brand-white"
                style={{ backgroundColor: MATERIAL_COLORS[material] }}
              />
              <CardText
                text={t('share.materialPercent', {
                  material: t(`common.materials.${material}`),
                  percent,
                })}
                color="pale"
                maxFontSize={17}
              />
            </View>
          ))}
      </View>
    </View>
  );
}
