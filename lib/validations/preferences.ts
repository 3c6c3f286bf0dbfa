import { z } from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  hapticsOn: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
