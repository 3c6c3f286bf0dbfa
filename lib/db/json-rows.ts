// Tables go by name here, and not through the schema, since an older backup has an older one.
// SQLite builds and parses the JSON itself, so that a thousand rows cross to JavaScript as one value.

import { getTableName, sql } from 'drizzle-orm';

import type { Database } from './database';
import { emptyTables, TABLES } from './tables';

const ROWS_PER_PAGE = 1000;

const columnsOf = (db: Database, table: string) =>
  db
    .all<{ name: string }>(sql`select name from pragma_table_info(${table})`)
    .map(({ name }) => name);

/** Every row of every table, as JSON arrays of objects, parents before children. */
export function readAllRows(db: Database) {
  return TABLES.map(getTableName).flatMap((table) =>
    readPages(db, table).map((json, index) => ({ table, page: index + 1, json })),
  );
}

function readPages(db: Database, table: string) {
  const fields = sql.join(
    columnsOf(db, table).map((name) => sql`${name}, ${sql.identifier(name)}`),
    sql`, `,
  );
  const pages: string[] = [];
  let after = 0;
  while (true) {
    const [page] = db.all<{ json: string; last: number | null }>(sql`
      select json_group_array(json_object(${fields})) as json, max(position) as last
      from (select rowid as position, * from ${sql.identifier(table)}
            where rowid > ${after} order by rowid limit ${ROWS_PER_PAGE})`);
    if (!page?.last) return pages;
    pages.push(page.json);
    after = page.last;
  }
}

export function insertRows(db: Database, { table, json }: { table: string; json: string }) {
  const columns = columnsOf(db, table);
  const names = sql.join(
    columns.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const values = sql.join(
    columns.map((name) => sql`value ->> ${name}`),
    sql`, `,
  );
  db.run(
    sql`insert into ${sql.identifier(table)} (${names}) select ${values} from json_each(${json})`,
  );
}

/** One transaction: all of the new records, or none. */
export function replaceAllRecords(db: Database, pages: ReturnType<typeof readAllRows>) {
  db.transaction((tx) => {
    emptyTables(tx);
    for (const page of pages) insertRows(tx, page);
  });
}
