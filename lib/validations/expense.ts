import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '@/lib/db/schema';
import type { MoneyFormat } from '@/lib/i18n/money-format';

import { day, name, optional, paragraph, positiveAmount, reference } from './fields';

export const expenseSchema = (money: MoneyFormat) =>
  z.object({
    amount: positiveAmount(money),
    category: z.enum(EXPENSE_CATEGORIES),
    propertyId: optional(reference),
    date: day,
    vendor: optional(name),
    note: optional(paragraph),
  });
