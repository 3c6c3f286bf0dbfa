import { sql } from 'drizzle-orm';
import { notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';

import { openPhoneDatabase } from './database';
import { phoneHaptics } from './haptics';
import { printOnPhone } from './printing';
import { readPhoneRegion } from './region';
import { shareFromPhone } from './sharing';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///printed.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

test("printing sets the paper and ignores Android's font scale", async () => {
  expect(await printOnPhone('<p>', { width: 595, height: 842 })).toBe('file:///printed.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test("sharing tells Android the file's type", async () => {
  await shareFromPhone('file:///report.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///report.csv', { mimeType: 'text/csv' });
});

test.each(['success', 'warning', 'error'])("the %s haptic is the system's own", async (kind) => {
  await phoneHaptics[kind]();
  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test("the decimal mark follows the phone's region, not its language", () => {
  getLocales.mockReturnValue([
    {
      languageTag: 'en',
      languageCode: 'en',
      regionCode: 'DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
    },
  ]);
  expect(readPhoneRegion()).toEqual({
    code: 'DE',
    language: 'en',
    currency: 'EUR',
    decimalMark: ',',
  });
});

test('a phone that reports no region still has a usable one', () => {
  getLocales.mockReturnValue([
    {
      languageTag: 'fr',
      languageCode: 'fr',
      regionCode: null,
      currencyCode: null,
      decimalSeparator: null,
    },
  ]);
  expect(readPhoneRegion()).toEqual({
    code: 'US',
    language: 'fr',
    currency: null,
    decimalMark: ',',
  });
});

test('a query that runs twice is prepared once', () => {
  const prepareSync = jest.fn(() => ({ executeSync: () => ({ changes: 0 }) }));
  openDatabaseSync.mockReturnValue({ prepareSync });
  const db = openPhoneDatabase();

  for (const id of ['a', 'b']) db.run(sql`delete from expenses where id = ${id}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

test('a full disk that has ended its own transaction is reported as a full disk', () => {
  const prepareSync = (source) => ({
    executeSync() {
      if (source === 'rollback') throw new Error('no transaction is active');
      return {};
    },
  });
  openDatabaseSync.mockReturnValue({ prepareSync, isInTransactionSync: () => false });

  expect(() =>
    openPhoneDatabase().transaction(() => {
      throw new Error('disk is full');
    }),
  ).toThrow('disk is full');
});
