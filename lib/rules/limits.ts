// A lapse has no state of its own: it is Free with more data.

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
