import { z } from 'zod';
import { unitsValues } from '../generated/apiSchema';
import type { Profile } from '../types/api';

export const profileSchema = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string(),
  units: z.enum(unitsValues),
  createdAt: z.string(),
}) satisfies z.ZodType<Profile>;

export const profileChangesSchema = profileSchema
  .pick({ displayName: true, units: true })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
