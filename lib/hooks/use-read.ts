import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/lib/db/database';
import type { Day } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

import { BOOKS_KEY } from './query-client';
import { useDatabase } from './use-database';

/**
 * Reads from the database, and again after each write while the screen is in view. The first read
 * happens during render, so a screen has no loading state.
 */
export function useRead<Data extends NonNullable<unknown> | null>(
  key: QueryKey,
  read: (db: Database, today: Day) => Data,
): Data {
  const db = useDatabase();
  const today = useToday();
  // Wrapped, because React Query treats a bare null as "nothing read yet" in places.
  const queryFn = () => ({ result: read(db, today) });
  const { data } = useQuery({
    queryKey: [BOOKS_KEY, ...key, today],
    queryFn,
    initialData: queryFn,
    subscribed: useIsFocused(),
  });
  return data.result;
}
