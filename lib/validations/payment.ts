import { z } from 'zod';

import { type Instalment, INSTALMENT_METHODS } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';
import type { Day } from '@/lib/rules/calendar';

import { amount, dayUpTo, optional, paragraph, reference, signedAmount } from './fields';

/** A number pad has no minus key, so money going back is a choice. */
export const DIRECTIONS = ['received', 'returned'] as const;

const instalmentFields = (money: MoneyFormat, today: Day) => ({
  amount: signedAmount(money),
  direction: z.enum(DIRECTIONS),
  paidOn: dayUpTo(today),
  method: z.enum(INSTALMENT_METHODS),
  note: optional(paragraph),
});

function withSign<Fields extends { amount: number; direction: string }>({
  amount,
  direction,
  ...rest
}: Fields) {
  return { ...rest, amount: direction === 'returned' ? -Math.abs(amount) : amount };
}

export const newPaymentSchema = (money: MoneyFormat, today: Day) =>
  z
    .object({
      tenantId: reference,
      periodMonth: reference,
      amountDue: amount(money),
      ...instalmentFields(money, today),
    })
    .transform(withSign);

export const editedPaymentSchema = (money: MoneyFormat, today: Day) =>
  z.object({
    amountDue: amount(money),
    note: optional(paragraph),
    instalments: z
      .object({
        ...instalmentFields(money, today),
        id: reference,
        amount: signedAmount(money).refine((value) => value !== 0, t('validation.amountPositive')),
      })
      .transform(withSign)
      .array(),
  });

export const toInstalmentFields = (
  { id, amount, paidOn, method, note }: Instalment,
  money: MoneyFormat,
) =>
  ({
    id,
    amount: money.toField(Math.abs(amount)),
    direction: amount < 0 ? 'returned' : 'received',
    paidOn,
    method,
    note: note ?? '',
  }) as const;
