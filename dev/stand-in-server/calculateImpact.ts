import { countItems, countItemsByMaterial } from '../../app/src/models/survey/surveySummary';
import type { Impact, Survey } from '../../app/src/types/api';

function sumValues(surveys: Survey[], getValue: (survey: Survey) => number): number {
  return surveys.reduce((total, survey) => total + getValue(survey), 0);
}

function calculateTotals(surveys: Survey[]): Impact['globalTotals'] {
  return {
    surveys: surveys.length,
    items: sumValues(surveys, countItems),
    kg: sumValues(surveys, (survey) => survey.totalWeightKg ?? 0),
  };
}

export function calculateImpact(surveys: Survey[], ownerId: string): Impact {
  const submittedSurveys = surveys.filter((survey) => survey.submittedAt !== null);
  const ownSurveys = submittedSurveys.filter((survey) => survey.ownerId === ownerId);
  return {
    userTotals: {
      ...calculateTotals(ownSurveys),
      areaM2: sumValues(ownSurveys, (survey) => survey.areaM2),
      debrisFree: ownSurveys.filter((survey) => survey.debrisFree).length,
      wildlife: sumValues(ownSurveys, (survey) => survey.wildlifeRecords.length),
    },
    byMaterial: countItemsByMaterial({
      debrisCounts: ownSurveys.flatMap((survey) => survey.debrisCounts),
    }),
    globalTotals: calculateTotals(submittedSurveys),
  };
}
