import { z } from 'zod';

import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';
import type { Day } from '@/lib/rules/calendar';
import { MAX_REMINDER_DAY } from '@/lib/rules/rent-status';

import {
  dayUpTo,
  line,
  name,
  optional,
  paragraph,
  positiveAmount,
  rent,
  wholeNumber,
} from './fields';

export const propertySchema = (money: MoneyFormat) =>
  z.object({
    name,
    address1: line,
    address2: optional(line),
    city: line,
    postcode: optional(line),
    unitLabel: optional(name),
    monthlyRent: rent(money),
    reminderDay: optional(
      wholeNumber(1, MAX_REMINDER_DAY, t('properties.reminderDayRange', { max: MAX_REMINDER_DAY })),
    ),
    purchasePrice: optional(positiveAmount(money)),
    notes: optional(paragraph),
  });

export const saleSchema = (today: Day) => z.object({ soldOn: dayUpTo(today) });
