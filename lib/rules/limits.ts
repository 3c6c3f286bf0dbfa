// A lapse has no state of its own: it is Free with more data.

import { type Day, type Month, monthOf } from './calendar';

export type Entitlement = 'free' | 'pro';

export const FREE_PROPERTY_LIMIT = 2;

/** Computed views, reminders, and adding or editing any Pro record. */
export const canUsePro = (entitlement: Entitlement) => entitlement === 'pro';

/** Sold properties count too. */
export const canAddProperty = (entitlement: Entitlement, propertyCount: number) =>
  canUsePro(entitlement) || propertyCount < FREE_PROPERTY_LIMIT;

/** Pro records that exist can always be read, shared and deleted. */
export const canOpenProList = (entitlement: Entitlement, recordCount: number) =>
  canUsePro(entitlement) || recordCount > 0;

export const isProReport = (type: string) => type === 'taxSummary';

/** The Dashboard shows this month's cash flow on Free too, so the rows behind it are not locked. */
export const isOnDashboard = (
  { month, propertyId }: { month: Month; propertyId?: string },
  today: Day,
) => month === monthOf(today) && !propertyId;
