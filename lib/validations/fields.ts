import { z } from 'zod';

import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';
import type { Day } from '@/lib/rules/calendar';
import { MAX_WHOLE_DIGITS } from '@/lib/rules/money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/rules/text';

const MAX_LINE_LENGTH = 200;

const textUpTo = (max: number) => z.string().trim().max(max, t('validation.tooLong', { max }));

/** An empty field is saved as null. */
export const optional = <Saved>(field: z.ZodType<Saved, z.ZodTypeDef, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());

const nameMessage = t('validation.name', { max: MAX_NAME_LENGTH });

export const name = z.string().trim().min(1, nameMessage).max(MAX_NAME_LENGTH, nameMessage);

export const line = textUpTo(MAX_LINE_LENGTH).min(1, t('validation.required'));

export const paragraph = textUpTo(MAX_NOTE_LENGTH).min(1, t('validation.required'));

/** The id of a chosen record. */
export const reference = z.string().min(1, t('validation.required'));

export const day = z
  .string()
  .date(t('validation.date'))
  .regex(/^(19|20|21)/, t('validation.year'));

export const dayUpTo = (today: Day) =>
  day.refine((value) => value <= today, t('validation.future'));

// Looser than zod's own check, which refuses addresses with accents.
export const email = line.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('validation.email'));

export const phone = line.regex(/(\p{Nd}.*){3}/u, t('validation.phone'));

export const wholeNumber = (min: number, max: number, message: string) =>
  z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));

export const score = wholeNumber(0, 100, t('validation.score'));

export const signedAmount = (money: MoneyFormat) =>
  line.transform((text, context) => {
    const parsed = money.parse(text);
    if ('amount' in parsed) return parsed.amount;
    const message = t(`validation.${parsed.problem}`, {
      example: money.toField(money.example),
      currency: money.currency,
      count: money.digits,
      max: MAX_WHOLE_DIGITS,
    });
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

export const amount = (money: MoneyFormat) =>
  signedAmount(money).pipe(z.number().nonnegative(t('validation.notNegative')));

export const positiveAmount = (
  money: MoneyFormat,
  message: string = t('validation.amountPositive'),
) => signedAmount(money).pipe(z.number().positive(message));

export const rent = (money: MoneyFormat) => positiveAmount(money, t('validation.rentPositive'));
