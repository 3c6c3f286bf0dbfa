import { z } from 'zod';

import { EXPENSE_CATEGORIES, expenseRepeats } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';

import { attachment } from './attachment';
import { day, name, optional, paragraph, positiveAmount, reference } from './fields';

export const REPEAT_CHOICES = ['never', ...expenseRepeats.frequency.enumValues] as const;

export const expenseSchema = (money: MoneyFormat) =>
  z
    .object({
      amount: positiveAmount(money),
      category: z.enum(EXPENSE_CATEGORIES),
      propertyId: optional(reference),
      date: day,
      vendor: optional(name),
      note: optional(paragraph),
      repeats: z
        .enum(REPEAT_CHOICES)
        .transform((choice) => (choice === 'never' ? undefined : choice)),
      receipts: attachment.array(),
    })
    .transform(({ receipts: [file], ...expense }) => ({
      ...expense,
      receipt: file && {
        ...file,
        title: expense.vendor ?? t(`expenses.categories.${expense.category}`),
      },
    }));
