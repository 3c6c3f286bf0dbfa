import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { backUp, createPhone, everythingOn, restore } from '@/test/support/backups';
import { givenProperty, givenTenant } from '@/test/support/books';
import { givenDocument } from '@/test/support/records';

const LEASE = 'attachments/lease.pdf';

let source, backup, phone;
beforeEach(async () => {
  source = createPhone();
  givenTenant(source.db);
  givenDocument(source.db, source.files);
  backup = Buffer.from(await backUp(source));
  phone = createPhone();
  givenProperty(phone.db, { name: 'Already here' });
});

function withEntry(name, edit) {
  const { [name]: bytes = new Uint8Array(), ...others } = unzipSync(backup);
  const text = edit(strFromU8(bytes));
  return zipSync(text === null ? others : { ...others, [name]: strToU8(text) });
}

/** Changes the unpacked size that the zip's directory claims for an entry. */
function withClaimedSize(name, size) {
  backup.writeUInt32LE(size, backup.lastIndexOf(name) - 22);
  return backup;
}

function withByteFlipped(at) {
  const copy = Buffer.from(backup);
  copy[at] ^= 0x10;
  return copy;
}

test.each([
  ['a half-downloaded file', 'cutOff', () => backup.subarray(0, backup.length / 2)],
  ['an empty file', 'cutOff', () => new Uint8Array()],
  ['a file that is no zip', 'foreign', () => strToU8('Date,Amount\n'.repeat(9))],
  ['another zip', 'foreign', () => zipSync({ 'photo.jpg': new Uint8Array(9) })],
  ["another app's manifest", 'foreign', () => withEntry('manifest.json', () => '{"name":"other"}')],
  [
    'a newer format',
    'newer',
    () => withEntry('manifest.json', () => '{"app":"doorbook","formatVersion":999}'),
  ],
  [
    'a changed byte in an attachment',
    'damaged',
    () => withByteFlipped(backup.indexOf('contents of lease')),
  ],
  ['a lost entry', 'damaged', () => withEntry('records/payments/1.json', () => null)],
  [
    'a record without its parent',
    'damaged',
    () => withEntry('records/properties/1.json', () => '[]'),
  ],
  [
    'a record that breaks a rule',
    'damaged',
    () => withEntry('records/payments/1.json', (text) => text.replace('100000', '-1')),
  ],
  [
    'an unknown currency',
    'damaged',
    () => withEntry('records/settings/1.json', (text) => text.replace('USD', 'ZZZ')),
  ],
  [
    'an entry that unpacks to more than it claims',
    'damaged',
    () => withClaimedSize('records/tenants/1.json', 10),
  ],
  [
    'an entry whose path leaves its folder',
    'unsafePath',
    () => withEntry('attachments/../SQLite/doorbook.db', () => 'x'),
  ],
  [
    'a record whose file is outside the folder',
    'unsafePath',
    () =>
      withEntry('records/documents/1.json', (text) => text.replace(LEASE, 'SQLite/doorbook.db')),
  ],
  ['contents past the size limit', 'tooLarge', () => withClaimedSize(LEASE, 4_100_000_000)],
])('%s is refused as %s, and nothing changes', async (_, reason, file) => {
  const before = everythingOn(phone);
  await expect(restore(phone, file())).rejects.toThrow(`backup.${reason}`);
  expect(everythingOn(phone)).toEqual(before);
});

test('a flipped bit anywhere is either refused with a reason or makes no difference', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(backup.length - 1), async (at) => {
      const target = createPhone();
      const error = await restore(target, withByteFlipped(at)).catch((thrown) => thrown);
      if (error) expect(error.message).toMatch(/^backup\./);
      else expect(everythingOn(target)).toEqual(everythingOn(source));
    }),
    { numRuns: 150 },
  );
});
