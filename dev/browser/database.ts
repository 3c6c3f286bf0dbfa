import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/lib/db/database';

const STORAGE_KEY = 'database';

/** SQLite in memory, copied to IndexedDB after each write so that it survives a reload. */
export async function loadBrowserDatabase(): Promise<Database> {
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

  return drizzle(connection, { logger: { logQuery } });
}
