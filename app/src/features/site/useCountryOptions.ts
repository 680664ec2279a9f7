import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countryCodeValues } from '../../generated/apiSchema';
import { normalizeSearchText } from '../../models/catalog/search';
import type { PickerOption } from '../../types/adapters/views';
import type { CountryCode } from '../../types/api';

/** Every country, sorted by its name in the user's language, ignoring accents. */
export function useCountryOptions(): PickerOption<CountryCode>[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      countryCodeValues
        .map((value) => {
          const label = t(`countries.${value}`);
          return { value, label, sortKey: normalizeSearchText(label) };
        })
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1)),
    [t],
  );
}
