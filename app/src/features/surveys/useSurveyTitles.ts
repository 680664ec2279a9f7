import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import type { SurveyOverview } from '../../models/surveyList/surveyOverview';

/** Returns the site's name, and a line with the date and the country. */
export function useSurveyTitles(
  { siteName, date, country }: SurveyOverview,
  dateStyle: 'full' | 'weekday',
): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const dateText = useLocale().formatDate(date, dateStyle);
  return {
    title: siteName || t('surveys.unnamedSite'),
    subtitle: country
      ? t('surveys.dateAndCountry', { date: dateText, country: t(`countries.${country}`) })
      : dateText,
  };
}
