import { z } from 'zod';

export const attachment = z.object({
  /** Where it is, or will be, in the document folder. */
  fileUri: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  /** Its copy in the cache, until the form is saved. */
  pickedUri: z.string().optional(),
});

export type Attachment = z.infer<typeof attachment>;
