import type * as CountryCoder from '@rapideditor/country-coder';
import { countryCodeValues } from '../../generated/apiSchema';
import type { CountryCode, Position } from '../../types/api';

function isCountryCode(code: string): code is CountryCode {
  return countryCodeValues.some((countryCode) => countryCode === code);
}

/** Returns the country or territory whose land or coastal waters hold position. */
export function suggestCountry({ lat, lng }: Position): CountryCode | null {
  // The package indexes every border when it is evaluated, which must not delay the app's start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const countryCoder: typeof CountryCoder = require('@rapideditor/country-coder');
  // Codes run from the smallest region outwards (BQ, NL), and some are not ISO countries (EA, EU).
  return countryCoder.iso1A2Codes([lng, lat]).find(isCountryCode) ?? null;
}
