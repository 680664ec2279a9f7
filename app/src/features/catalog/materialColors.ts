import designTokens from '../../config/designTokens.json';
import { getItemMaterial } from '../../models/catalog/itemTypes';
import type { ItemTypeId, Material } from '../../types/api';

export const MATERIAL_COLORS: Record<Material, string> = designTokens.materialColors;

export function getItemColor(itemTypeId: ItemTypeId): string {
  return MATERIAL_COLORS[getItemMaterial(itemTypeId)];
}
