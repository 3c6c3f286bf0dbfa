import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableName } from 'drizzle-orm';

import { openNodeDatabase } from '@/dev/node-database';
import { createBooks, givenTenant } from '@/test/support/books';
import { temporaryFolder } from '@/test/support/temporary-folder';

import { deleteAllRecords, eraseDeletedText } from './erase';
import { prepareDatabase } from './prepare';
import { TABLES } from './tables';

test('no deleted text stays readable in the database files', () => {
  const folder = temporaryFolder();
  const textOnDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  const db = prepareDatabase(openNodeDatabase(join(folder, 'doorbook.db')));
  givenTenant(db, { fullName: 'Private Sample' });
  expect(textOnDisk()).toContain('Private Sample');

  deleteAllRecords(db);
  eraseDeletedText(db);

  expect(textOnDisk()).not.toContain('Private Sample');
});

test('the list of tables leaves none out', () => {
  const names = createBooks()
    .$client.prepare(`select name from sqlite_master where type = 'table'`)
    .pluck()
    .all();
  expect(TABLES.map(getTableName).sort()).toEqual(names.sort());
});
