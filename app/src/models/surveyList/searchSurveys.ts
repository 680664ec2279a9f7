import { normalizeSearchText } from '../catalog/search';
import type { SurveyRecord } from '../survey/surveyRecord';
import { getSurveyOverview, type SurveyOverview } from './surveyOverview';

type SearchSurveys = (records: readonly SurveyRecord[], query: string) => readonly SurveyRecord[];

/** The search keeps the records that contain every word of query, ignoring case and accents. */
export function createSurveySearch(
  getLocalizedTerms: (overview: SurveyOverview) => string[],
): SearchSurveys {
  // Filled by the first query, so that neither app start nor later keystrokes build the texts.
  const searchTexts = new WeakMap<SurveyRecord, string>();

  function buildSearchText(record: SurveyRecord): string {
    const overview = getSurveyOverview(record);
    const speciesNames = overview.wildlifeRecords.map(({ speciesName }) => speciesName);
    const terms = [
      overview.siteName,
      overview.note,
      ...speciesNames,
      ...getLocalizedTerms(overview),
    ];
    return normalizeSearchText(terms.join(' '));
  }

  function getSearchText(record: SurveyRecord): string {
    const searchText = searchTexts.get(record) ?? buildSearchText(record);
    searchTexts.set(record, searchText);
    return searchText;
  }

  return (records, query) => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    return records.filter((record) => words.every((word) => getSearchText(record).includes(word)));
  };
}
