import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/useLocale';
import { memoizeByKey } from '../../../lib/memoizeByKey';
import { getMonthStart } from '../../../models/surveyList/months';
import { createSurveySearch } from '../../../models/surveyList/searchSurveys';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import type { CountryCode, Environment } from '../../../types/api';
import { getSpeciesName } from '../../wildlife/getSpeciesName';

export function useSurveySearch(
  records: readonly SurveyRecord[],
  query: string,
): readonly SurveyRecord[] {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const searchSurveys = useMemo(() => {
    // Thousands of surveys share a few of these terms, and each costs an Intl or i18next call.
    const formatMonth = memoizeByKey((monthStart: string) => formatDate(monthStart, 'monthYear'));
    const getCountryName = memoizeByKey((country: CountryCode) => t(`countries.${country}`));
    const getEnvironmentName = memoizeByKey((environment: Environment) =>
      t(`site.environments.${environment}`),
    );
    return createSurveySearch(({ date, country, environment, wildlifeRecords }) => [
      formatMonth(getMonthStart(date)),
      country ? getCountryName(country) : '',
      environment ? getEnvironmentName(environment) : '',
      ...wildlifeRecords.map(({ taxonId, speciesName }) => getSpeciesName(t, taxonId, speciesName)),
    ]);
  }, [t, formatDate]);
  return useMemo(() => searchSurveys(records, query), [searchSurveys, records, query]);
}
