import { type QueryKey, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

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
  // Wrapped, so that a missing record differs from nothing read.
  const queryFn = () => ({ result: read(db, today) });
  const { data } = useQuery<{ result: Data }>(
    useIsFocused()
      ? { queryKey: [BOOKS_KEY, ...key, today], queryFn, initialData: queryFn }
      : { queryKey: [], queryFn: skipToken },
  );

  // A hidden screen reads nothing, and keeps what it last showed.
  const [shown, setShown] = useState(data ?? queryFn);
  if (data && data !== shown) setShown(data);
  return (data ?? shown).result;
}
