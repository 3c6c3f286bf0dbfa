import { z } from 'zod';

/** A link can hold anything. What is not a month reads as absent. */
export const monthParam = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/)
  .optional()
  .catch(undefined);
