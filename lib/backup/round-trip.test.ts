import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { addGeneratedPortfolio } from '@/dev/portfolios/generated';
import { addSamplePortfolio } from '@/dev/portfolios/sample';
import { MIGRATIONS } from '@/lib/db/prepare';
import { sweepIfInterrupted } from '@/lib/files/stray-files';
import { backUp, check, createPhone, everythingOn, restore } from '@/test/support/backups';
import { failOn, givenExpense, givenProperty, TODAY } from '@/test/support/books';
import { givenDocument } from '@/test/support/records';

function givenAttachment({ db, files }, name, bytes) {
  givenDocument(db, files, { name });
  files.write(files.documentUri(`attachments/${name}`), bytes);
}

let oldPhone, newPhone;
beforeEach(() => {
  oldPhone = createPhone();
  addSamplePortfolio(oldPhone.db, oldPhone.files, TODAY);
  newPhone = createPhone();
  givenDocument(newPhone.db, newPhone.files, { propertyId: givenProperty(newPhone.db) });
});

test('any portfolio restores to the same records and the same bytes', async () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 1 });
  const anyFiles = fc.array(fc.uint8Array({ maxLength: 2000 }), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(15),
      anyText,
      anyFiles,
      async (seed, properties, note, attachments) => {
        const source = createPhone();
        addGeneratedPortfolio(source.db, { properties, years: 4, seed }, TODAY);
        givenExpense(source.db, { note, vendor: '["1e3"]', amount: 999_999_999_999_999 });
        attachments.forEach((bytes, index) => givenAttachment(source, `${index}.jpg`, bytes));

        await restore(newPhone, await backUp(source));

        expect(everythingOn(newPhone)).toEqual(everythingOn(source));
      },
    ),
    { numRuns: 15 },
  );
});

test("an attachment of several chunks that holds a zip's own signatures comes back whole", async () => {
  givenAttachment(
    oldPhone,
    'awkward.pdf',
    Buffer.alloc(700_000, 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'),
  );
  await restore(newPhone, await backUp(oldPhone));
  expect(everythingOn(newPhone)).toEqual(everythingOn(oldPhone));
});

test('a backup that was unzipped and zipped again still restores', async () => {
  const rezipped = zipSync({
    __MACOSX: { '._backup': new Uint8Array(4) },
    backup: unzipSync(await backUp(oldPhone)),
  });
  await restore(newPhone, rezipped);
  expect(everythingOn(newPhone)).toEqual(everythingOn(oldPhone));
});

test('restoring on the same phone brings back a file that had gone missing', async () => {
  const before = everythingOn(oldPhone);
  const backup = await backUp(oldPhone);
  oldPhone.files.remove(Object.keys(before.files)[0]);

  await restore(oldPhone, backup);

  expect(everythingOn(oldPhone)).toEqual(before);
});

test("an older backup gets the database's own migrations", async () => {
  const migrations = [...MIGRATIONS, 'alter table properties rename column city to town'];
  const { rows } = await check(newPhone, await backUp(oldPhone), { migrations });
  expect(rows.find(({ table }) => table === 'properties').json).toContain('"town":"Sampleton"');
});

test('a backup that runs out of room leaves no half-written file', async () => {
  const { openWriter } = oldPhone.files;
  oldPhone.files.openWriter = (uri) => ({ ...openWriter(uri), write: fullDisk });

  await expect(backUp(oldPhone)).rejects.toThrow('ENOSPC');

  expect([...oldPhone.files.contents.keys()].join()).not.toContain('.zip');
});

function fullDisk() {
  throw new Error('ENOSPC: the disk is full');
}

const onThirdCall = (original, replacement) =>
  jest.fn(replacement).mockImplementationOnce(original).mockImplementationOnce(original);

test.each([
  ['unpacking', ({ files }) => (files.openWriter = onThirdCall(files.openWriter, fullDisk))],
  ['moving files in', ({ files }) => (files.move = onThirdCall(files.move, fullDisk))],
  ['replacing the records', ({ db }) => failOn(db, 'insert on applicants')],
])('a restore that fails while %s leaves everything as it was', async (_, breakPhone) => {
  const before = everythingOn(newPhone);
  breakPhone(newPhone);

  await expect(restore(newPhone, await backUp(oldPhone))).rejects.toThrow();

  expect(everythingOn(newPhone)).toEqual(before);
});

test('an app killed before the records are replaced has its old books at the next launch', async () => {
  const before = everythingOn(newPhone);
  const backup = await backUp(oldPhone);
  await new Promise((killed) => {
    newPhone.files.move = onThirdCall(newPhone.files.move, () => new Promise(() => killed()));
    void restore(newPhone, backup);
  });

  sweepIfInterrupted(newPhone.db, newPhone.files);

  expect(everythingOn(newPhone)).toEqual(before);
});

test('an app killed after the records are replaced has the whole backup at the next launch', async () => {
  const neverSweeps = { ...newPhone.files, remove() {} };
  await restore({ db: newPhone.db, files: neverSweeps }, await backUp(oldPhone));

  sweepIfInterrupted(newPhone.db, newPhone.files);

  expect(everythingOn(newPhone)).toEqual(everythingOn(oldPhone));
});
