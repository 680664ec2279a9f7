import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/useLocale';
import { createSurveySearch } from '../../../models/surveyList/searchSurveys';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { getSpeciesName } from '../../wildlife/getSpeciesName';

export function useSurveySearch(
  records: readonly SurveyRecord[],
  query: string,
): readonly SurveyRecord[] {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const searchSurveys = useMemo(
    () =>
      createSurveySearch(({ date, country, environment, wildlifeRecords }) => [
        formatDate(date, 'monthYear'),
        country ? t(`countries.${country}`) : '',
        environment ? t(`site.environments.${environment}`) : '',
        ...wildlifeRecords.map(({ taxonId, speciesName }) =>
          getSpeciesName(t, taxonId, speciesName),
        ),
      ]),
    [t, formatDate],
  );
  return useMemo(() => searchSurveys(records, query), [searchSurveys, records, query]);
}
