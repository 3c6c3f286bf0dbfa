import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkAmount, checkBetween, checkName, checkOneOf, id, timestamp } from './columns';
import { propertyId } from './properties';
import { tenantId } from './tenants';

const checklistItem = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);

export const applicants = sqliteTable(
  'applicants',
  {
    id: id(),
    propertyId: propertyId().notNull(),
    /** The tenant that this applicant became. */
    tenantId: tenantId('set null'),
    fullName: text('full_name').notNull(),
    phone: text('phone'),
    email: text('email'),
    monthlyIncome: integer('monthly_income'),
    idSeen: checklistItem('id_seen'),
    incomeVerified: checklistItem('income_verified'),
    referencesChecked: checklistItem('references_checked'),
    landlordContacted: checklistItem('landlord_contacted'),
    score: integer('score'),
    decision: text('decision', { enum: ['pending', 'approved', 'declined'] }).notNull(),
    notes: text('notes'),
    createdAt: timestamp('created_at'),
  },
  (table) => [
    index('applicants_by_property').on(table.propertyId),
    index('applicants_by_tenant').on(table.tenantId),
    checkName(table.fullName),
    checkAmount(table.monthlyIncome, '>= 0'),
    checkBetween(table.score, 0, 100),
    checkOneOf(table.decision),
  ],
);
