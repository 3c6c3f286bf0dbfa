import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Services } from '@/lib/services/services';

const STORAGE_KEY = 'database';

/** SQLite in memory, copied to IndexedDB after each write so that it survives a reload. */
export async function loadBrowserDatabases(): Promise<
  Pick<Services, 'openDatabase' | 'openScratchDatabase'>
> {
  const { Database: Connection } = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new Connection(await get<Uint8Array>(STORAGE_KEY));
  let isSaveQueued = false;

  function save() {
    isSaveQueued = false;
    void set(STORAGE_KEY, connection.export());
    // Exporting reopens the connection, which forgets its pragmas.
    connection.run('pragma foreign_keys = on');
  }

  function logQuery(query: string) {
    if (isSaveQueued || query.startsWith('select')) return;
    isSaveQueued = true;
    // Transactions are synchronous, so this runs after the commit.
    queueMicrotask(save);
  }

  const db = drizzle(connection, { logger: { logQuery } });
  return {
    openDatabase: () => db,
    openScratchDatabase() {
      const scratch = new Connection();
      return { db: drizzle(scratch), close: () => scratch.close() };
    },
  };
}
