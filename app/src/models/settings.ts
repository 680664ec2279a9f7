import { z } from 'zod';

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'es', 'fr', 'id']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LanguageSetting = Settings['language'];
