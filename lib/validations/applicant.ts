import { z } from 'zod';

import { applicants } from '@/lib/db/schema';
import type { MoneyFormat } from '@/lib/i18n/money-format';

import { amount, email, name, optional, paragraph, phone, reference, score } from './fields';

export const DECISIONS = applicants.decision.enumValues;

export const CHECKLIST = [
  'idSeen',
  'incomeVerified',
  'referencesChecked',
  'landlordContacted',
] as const;

export const applicantSchema = (money: MoneyFormat) =>
  z.object({
    propertyId: reference,
    fullName: name,
    phone: optional(phone),
    email: optional(email),
    monthlyIncome: optional(amount(money)),
    idSeen: z.boolean(),
    incomeVerified: z.boolean(),
    referencesChecked: z.boolean(),
    landlordContacted: z.boolean(),
    score: optional(score),
    decision: z.enum(DECISIONS),
    notes: optional(paragraph),
  });
