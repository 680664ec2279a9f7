import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { rankMaterials } from '../../models/impact/rankings';
import type { Material } from '../../types/api';
import { MATERIAL_COLORS } from '../catalog/materialColors';
import { BarChart } from './charts/BarChart';

export function MaterialChart({ counts }: { counts: Record<Material, number> }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const entries = rankMaterials(counts).map(({ material, count, percent }) => {
    const label = t(`common.materials.${material}`);
    return {
      id: material,
      label,
      value: count,
      valueText: formatNumber(count),
      description: t('impact.materials.description', { label, count, percent }),
      color: MATERIAL_COLORS[material],
    };
  });
  return <BarChart entries={entries} />;
}
