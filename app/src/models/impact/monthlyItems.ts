import type { SurveyRequest } from '../../types/api';
import { countItems } from '../survey/surveySummary';
import { addMonths, getMonthStart } from '../surveyList/months';

const MONTHS_PER_PAGE = 6;

interface MonthlyItemsPage {
  firstMonthStart: string;
  lastMonthStart: string;
  /** Oldest first, including the months without a survey. */
  months: { monthStart: string; itemCount: number }[];
}

/** Splits the surveyed period into pages of six months, from the newest survey's month backwards. */
export function listMonthlyItemsPages(surveys: readonly SurveyRequest[]): MonthlyItemsPage[] {
  const itemCounts = new Map<string, number>();
  for (const survey of surveys) {
    const monthStart = getMonthStart(survey.date);
    itemCounts.set(monthStart, (itemCounts.get(monthStart) ?? 0) + countItems(survey));
  }
  const surveyedMonths = [...itemCounts.keys()].sort();
  const oldestMonthStart = surveyedMonths[0];
  let lastMonthStart = surveyedMonths.at(-1);
  const pages: MonthlyItemsPage[] = [];

  while (oldestMonthStart && lastMonthStart && lastMonthStart >= oldestMonthStart) {
    const firstMonthStart = addMonths(lastMonthStart, 1 - MONTHS_PER_PAGE);
    const months = Array.from({ length: MONTHS_PER_PAGE }, (_, index) => {
      const monthStart = addMonths(firstMonthStart, index);
      return { monthStart, itemCount: itemCounts.get(monthStart) ?? 0 };
    });
    pages.push({ firstMonthStart, lastMonthStart, months });
    lastMonthStart = addMonths(firstMonthStart, -1);
  }
  return pages;
}
