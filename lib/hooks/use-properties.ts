import {
  countPropertyRecords,
  deleteProperty,
  getFirstPropertyId,
  getProperty,
  listProperties,
  listPropertyNames,
  saveProperty,
} from '@/lib/db/properties';

import { useDatabase } from './use-database';
import { useRead } from './use-read';
import { useWrite } from './use-write';

export const usePropertyList = () => useRead(['properties'], listProperties);

export const usePropertyNames = () => useRead(['propertyNames'], listPropertyNames);

export const useFirstPropertyId = () => useRead(['firstProperty'], getFirstPropertyId);

export const usePropertyDetails = (id: string) =>
  useRead(['property', id], (db, today) => getProperty(db, id, today));

export const useSaveProperty = () => useWrite(saveProperty);

export const useRemoveProperty = () => useWrite(deleteProperty);

/** Counts on demand, since only the confirmation to delete needs them. */
export function useCountPropertyRecords() {
  const db = useDatabase();
  return (id: string) => countPropertyRecords(db, id);
}
