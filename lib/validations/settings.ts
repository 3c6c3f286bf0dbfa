import { z } from 'zod';

import { reference } from './fields';

export const settingsSchema = z.object({
  currency: reference,
  taxYearStartMonth: reference.transform(Number),
});
