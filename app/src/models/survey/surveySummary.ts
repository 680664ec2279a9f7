import type { Material, SurveyRequest } from '../../types/api';
import { getItemMaterial } from '../catalog/itemTypes';

type CountedSurvey = Pick<SurveyRequest, 'debrisCounts'>;

export function countItems(survey: CountedSurvey): number {
  return survey.debrisCounts.reduce((total, { count }) => total + count, 0);
}

export function countItemsByMaterial(survey: CountedSurvey): Record<Material, number> {
  const countMaterial = (material: Material): number =>
    countItems({
      debrisCounts: survey.debrisCounts.filter(
        ({ itemTypeId }) => getItemMaterial(itemTypeId) === material,
      ),
    });
  return {
    plastic: countMaterial('plastic'),
    metal: countMaterial('metal'),
    glass: countMaterial('glass'),
    rubber: countMaterial('rubber'),
    cloth: countMaterial('cloth'),
    paper: countMaterial('paper'),
    wood: countMaterial('wood'),
    fishing_gear: countMaterial('fishing_gear'),
    other: countMaterial('other'),
  };
}

export function calculateItemsPer100M2(
  survey: Pick<SurveyRequest, 'debrisCounts' | 'areaM2'>,
): number {
  return (countItems(survey) * 100) / survey.areaM2;
}
