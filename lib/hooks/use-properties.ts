import { useState } from 'react';

import {
  countProperties,
  deleteProperty,
  getFirstPropertyId,
  getProperty,
  listProperties,
  listPropertyNames,
  type PropertyInput,
  saveProperty,
} from '@/lib/db/properties';
import { countRecords } from '@/lib/db/record-counts';
import { markAsNotSold, markAsSold } from '@/lib/db/sale';
import { canAddProperty, FREE_PROPERTY_LIMIT } from '@/lib/rules/limits';
import { Refusal } from '@/lib/rules/refusal';
import { useEntitlement } from '@/lib/stores/entitlement';

import { useDatabase } from './use-database';
import { useRead } from './use-read';
import { useWrite } from './use-write';
import { useWriteWithFiles } from './use-write-with-files';

export const usePropertyList = () => useRead(['properties'], listProperties);

export const usePropertyNames = () => useRead(['propertyNames'], listPropertyNames);

/** The property that a list is narrowed to. It goes back to all when that one is deleted. */
export function usePropertyFilter() {
  const [chosenId, choose] = useState<string>();
  return [usePropertyNames().find(({ id }) => id === chosenId)?.id, choose] as const;
}

export const useFirstPropertyId = () => useRead(['firstProperty'], getFirstPropertyId);

export const usePropertyDetails = (id: string) =>
  useRead(['property', id], (db, today) => getProperty(db, id, today));

export const useCanAddProperty = () =>
  canAddProperty(useEntitlement(), useRead(['propertyCount'], countProperties).all);

export function useSaveProperty() {
  const entitlement = useEntitlement();
  return useWrite((db, input: PropertyInput, today) => {
    if (!input.id && !canAddProperty(entitlement, countProperties(db, today).all)) {
      throw new Refusal('paywall.propertyLimit', { limit: FREE_PROPERTY_LIMIT });
    }
    return saveProperty(db, input);
  });
}

export const useMarkAsSold = () => useWrite(markAsSold);

export const useMarkAsNotSold = () => useWrite(markAsNotSold);

export const useDeleteProperty = () => useWriteWithFiles(deleteProperty);

/** Counts on demand, since only the confirmation to delete needs them. */
export function useCountPropertyRecords() {
  const db = useDatabase();
  return (id: string) => countRecords(db, id);
}
