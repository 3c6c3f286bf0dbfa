import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openNodeDatabase } from '@/dev/node-database';
import { createPhone, everythingOn, restore } from '@/test/support/backups';
import { createBooks, givenTenant } from '@/test/support/books';
import { temporaryFolder } from '@/test/support/temporary-folder';

import { listAttachmentPaths } from './attachment-paths';
import { getDashboard } from './dashboard';
import { MIGRATIONS, prepareDatabase } from './prepare';
import { countRecords } from './record-counts';

const schemaOf = (db) =>
  db.$client.prepare('select sql from sqlite_master order by name').pluck().all();

describe('a later migration', () => {
  let db, before;
  beforeEach(() => {
    db = createBooks();
    givenTenant(db);
    before = countRecords(db);
  });
  const migrate = (...statements) =>
    prepareDatabase(db, [...MIGRATIONS, statements.join('--> statement-breakpoint')]);

  test("that rebuilds a table keeps the table's children", () => {
    const definition = schemaOf(db).find((sql) => sql?.startsWith('CREATE TABLE `properties`'));
    migrate(
      definition.replaceAll('properties', '__new_properties'),
      'insert into __new_properties select * from properties',
      'drop table properties',
      'alter table __new_properties rename to properties',
    );
    expect(countRecords(db)).toEqual(before);
  });

  test('that fails halfway leaves the old data intact', () => {
    expect(() => migrate('delete from payments', 'not sql')).toThrow();
    expect(countRecords(prepareDatabase(db))).toEqual(before);
  });

  test('that would orphan records is undone', () => {
    expect(() => migrate('delete from properties')).toThrow('without their parent');
    expect(countRecords(db)).toEqual(before);
  });

  test('makes a database that this build refuses, untouched', () => {
    migrate('create table later (id)');
    expect(() => prepareDatabase(db)).toThrow('shell.newerData');
    expect(countRecords(db)).toEqual(before);
  });
});

describe.each(MIGRATIONS.map((_, index) => index + 1))('format %d', (version) => {
  const folder = `test/fixtures/format-${version}`;
  const { today, ...expected } = JSON.parse(readFileSync(`${folder}/figures.json`, 'utf8'));

  function openFixture() {
    const copy = join(temporaryFolder(), 'doorbook.db');
    copyFileSync(`${folder}/doorbook.db`, copy);
    return openNodeDatabase(copy);
  }

  test('still comes out of its migrations, which are append-only', () => {
    expect(schemaOf(prepareDatabase(openNodeDatabase(), MIGRATIONS.slice(0, version)))).toEqual(
      schemaOf(openFixture()),
    );
  });

  test('its database opens with every record and the same figures', () => {
    const db = prepareDatabase(openFixture());
    expect({ counts: countRecords(db), ...getDashboard(db, today) }).toMatchObject(expected);
  });

  test('its backup restores to the records of its database, with every file', async () => {
    const phone = createPhone();
    await restore(phone, readFileSync(`${folder}/backup.zip`));

    expect(everythingOn(phone)).toEqual(
      everythingOn({ ...phone, db: prepareDatabase(openFixture()) }),
    );
    expect(Object.keys(everythingOn(phone).files)).toHaveLength(
      listAttachmentPaths(phone.db).length,
    );
  });
});
