import { createContext, use } from 'react';

import type { Database } from '@/lib/db/database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase() {
  const db = use(DatabaseContext);
  if (!db) throw new Error('useDatabase needs BooksProvider above it');
  return db;
}
