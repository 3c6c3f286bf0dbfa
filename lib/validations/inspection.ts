import { z } from 'zod';

import { inspections } from '@/lib/db/schema';

import { attachment } from './attachment';
import { day, optional, paragraph, reference, score } from './fields';

export const INSPECTION_TYPES = inspections.type.enumValues;
export const INSPECTION_STATUSES = inspections.status.enumValues;

/** Its PDF holds every photo in memory at once. */
export const MAX_INSPECTION_PHOTOS = 40;

export const inspectionSchema = z.object({
  propertyId: reference,
  date: day,
  type: z.enum(INSPECTION_TYPES),
  status: z.enum(INSPECTION_STATUSES),
  score: optional(score),
  notes: optional(paragraph),
  photos: attachment.array(),
});
