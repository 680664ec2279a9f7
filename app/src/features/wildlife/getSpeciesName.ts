import type { TFunction } from 'i18next';

/** A shortlisted taxon has a name in the user's language; any other keeps its stored name. */
export function getSpeciesName(t: TFunction, taxonId: number | null, storedName: string): string {
  // storedName can be the user's text, which i18next would interpolate as a default value.
  return t(`taxa.${taxonId}`, { defaultValue: '' }) || storedName;
}
