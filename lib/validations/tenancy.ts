import { z } from 'zod';

import { INSTALMENT_METHODS } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';
import type { Day } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import type { AmountsToSettle } from '@/lib/rules/settling-up';

import { amount, day, dayUpTo, optional, paragraph, positiveAmount, reference } from './fields';

const dayFrom = (earliest: Day, message: string) =>
  day.refine((value) => value >= earliest, message);

export const renewalSchema = (today: Day) =>
  z.object({ leaseEnd: dayFrom(today, t('tenancy.renewInPast')) });

export const moveOutSchema = (money: MoneyFormat, leaseStart: Day) =>
  z.object({
    lastDay: dayFrom(leaseStart, t('tenancy.lastDayBeforeStart')),
    lastMonthDue: amount(money),
  });

export const firstMonthSchema = (money: MoneyFormat) => z.object({ amountDue: amount(money) });

export const waiverSchema = z.object({ note: optional(paragraph) });

export const lateFeeSchema = (money: MoneyFormat) =>
  waiverSchema.extend({ fee: positiveAmount(money) });

export const earlierMonthsSchema = (money: MoneyFormat) =>
  z.object({
    from: reference,
    months: z
      .object({ periodMonth: reference, amountDue: amount(money), amount: amount(money) })
      .array(),
  });

export function settlingSchema(
  money: MoneyFormat,
  { credit, arrears, depositHeld }: AmountsToSettle,
  today: Day,
) {
  const upTo = (most: MinorUnits) =>
    optional(amount(money))
      .transform((value) => value ?? 0)
      .pipe(z.number().max(most, t('validation.atMost', { amount: money.format(most) })));

  return z
    .object({
      creditRefund: upTo(credit),
      keptForArrears: upTo(Math.min(arrears, depositHeld)),
      keptForDamage: upTo(depositHeld),
      paidOn: dayUpTo(today),
      method: z.enum(INSTALMENT_METHODS),
    })
    .refine(({ keptForArrears, keptForDamage }) => keptForArrears + keptForDamage <= depositHeld, {
      path: ['keptForDamage'],
      message: t('tenancy.keptTooMuch'),
    });
}
