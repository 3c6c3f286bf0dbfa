import Connection from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

/** Real SQLite for tests and the benchmark, in memory unless given a file. */
export const openNodeDatabase = (file = ':memory:') => drizzle(new Connection(file));

export function openNodeScratchDatabase() {
  const db = openNodeDatabase();
  return { db, close: () => db.$client.close() };
}
