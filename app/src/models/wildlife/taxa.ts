import { z } from 'zod';
import { taxonGroupValues } from '../../generated/apiSchema';
import taxonShortlist from '../../generated/taxonShortlist.json';
import type { Taxon } from '../../types/api';

export const taxonListSchema: z.ZodType<Taxon[]> = z.array(
  z.object({
    id: z.number(),
    commonName: z.string(),
    scientificName: z.string(),
    taxonGroup: z.enum(taxonGroupValues),
  }),
);

/** Broad groups and the sea turtles. They are bundled, so that search works with no signal. */
export const SHORTLISTED_TAXA = taxonListSchema.parse(taxonShortlist);

export function findShortlistedTaxon(taxonId: number | null): Taxon | undefined {
  return SHORTLISTED_TAXA.find(({ id }) => id === taxonId);
}

const SUGGESTED_NAMES = ['Fish', 'Crab', 'Sea turtle', 'Hard coral'];

/** Offered before anything is typed. */
export const SUGGESTED_TAXA = SHORTLISTED_TAXA.filter(({ commonName }) =>
  SUGGESTED_NAMES.includes(commonName),
);
