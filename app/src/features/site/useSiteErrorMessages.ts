import { useTranslation } from 'react-i18next';
import surveyLimits from '../../generated/surveyLimits.json';
import { useLocale } from '../../hooks/useLocale';
import { SITE_FIELDS, type SiteErrors, type SiteField } from '../../models/site/siteErrors';
import { useNumberErrorMessage } from '../forms/useNumberErrorMessage';

export type SiteErrorMessages = Partial<Record<SiteField, string>>;

/** Returns a function that formats each of a site's errors, in form order. */
export function useSiteErrorMessages(): (errors: SiteErrors) => SiteErrorMessages {
  const { t } = useTranslation();
  const { formatQuantity } = useLocale();
  const getNumberErrorMessage = useNumberErrorMessage();

  function getMessage(field: SiteField, error: NonNullable<SiteErrors[SiteField]>): string {
    switch (error.code) {
      case 'required':
      case 'too_few_points':
        return t(`site.errors.required.${field}`);
      case 'invalidNumber':
      case 'ambiguousNumber':
        return getNumberErrorMessage(error);
      case 'area_out_of_range':
        return t('site.errors.area_out_of_range', {
          min: formatQuantity(surveyLimits.minAreaM2, 'area'),
          max: formatQuantity(surveyLimits.maxAreaM2, 'area'),
        });
      case 'sideOutOfRange':
        return t('site.errors.sideOutOfRange', {
          max: formatQuantity(surveyLimits.maxTransectSideM, 'length'),
        });
      case 'tooLong':
        return t('site.errors.tooLong', { max: surveyLimits.maxNameLength });
      default:
        return t(`site.errors.${error.code}`);
    }
  }

  return (errors) =>
    Object.fromEntries(
      SITE_FIELDS.flatMap((field) => {
        const error = errors[field];
        return error ? [[field, getMessage(field, error)]] : [];
      }),
    );
}
