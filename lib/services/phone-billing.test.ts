import { getInstallationTimeAsync } from 'expo-application';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createPhoneBilling } from './phone-billing';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-application', () => ({ getInstallationTimeAsync: jest.fn() }));

const productId = 'doorbook.pro.yearly';
const failure = (code) => Object.assign(new Error('The store failed'), { code });

let store, billing;
beforeEach(() => {
  jest.restoreAllMocks();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  store = {
    getPrice: jest.fn(async (id, isSubscription) => (isSubscription ? '4,99 €' : '99,00 €')),
    purchase: jest.fn(async () => ({ productId, state: 'owned', finishToken: 'token' })),
    getPurchases: jest.fn(async () => []),
    finish: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    getAppTransaction: jest.fn(),
  };
  billing = createPhoneBilling(store);
});

test("products carry the store's own prices", async () => {
  expect((await billing.getProducts()).map(({ price }) => price)).toEqual([
    '4,99 €',
    '4,99 €',
    '99,00 €',
  ]);
});

test('a purchase is finished, so that the store does not refund it', async () => {
  expect(await billing.purchase(productId)).toBe('success');
  expect(store.finish).toHaveBeenCalledWith('token');
});

test('a paid purchase succeeds even if it cannot be finished yet', async () => {
  store.finish.mockRejectedValue(failure('play:12'));
  expect(await billing.purchase(productId)).toBe('success');
});

test('a pending purchase is neither granted nor finished', async () => {
  store.purchase.mockResolvedValue({ productId, state: 'pending', finishToken: 'token' });
  expect(await billing.purchase(productId)).toBe('pending');
  expect(store.finish).not.toHaveBeenCalled();
});

test('an unverified purchase is not granted', async () => {
  store.purchase.mockResolvedValue({ productId, state: 'unverified' });
  await expect(billing.purchase(productId)).rejects.toThrow('unverified');
});

test.each([
  ['userCancelled', 'cancelled'],
  ['play:1', 'cancelled'],
  ['networkError', 'network'],
  ['play:12', 'network'],
  ['purchaseNotAllowed', 'notAllowed'],
  ['play:3', 'notAllowed'],
])('the store code %s is the result %s', async (code, result) => {
  store.purchase.mockRejectedValue(failure(code));
  expect(await billing.purchase(productId)).toBe(result);
});

test('a failure with no result of its own is passed on', async () => {
  store.purchase.mockRejectedValue(failure('play:6'));
  await expect(billing.purchase(productId)).rejects.toThrow('The store failed');
});

test('buying what Play says is already owned succeeds', async () => {
  store.purchase.mockRejectedValue(failure('play:7'));
  store.getPurchases.mockResolvedValue([{ productId, state: 'owned' }]);
  expect(await billing.purchase(productId)).toBe('success');
});

test('a purchase approved while the app was closed is finished when read', async () => {
  store.getPurchases.mockResolvedValue([{ productId, state: 'owned', finishToken: 'late' }]);
  expect(await billing.getOwnedProductIds()).toEqual([productId]);
  expect(store.finish).toHaveBeenCalledWith('late');
});

test('only Restore asks the user to sign in', async () => {
  await billing.getOwnedProductIds();
  expect(store.sync).not.toHaveBeenCalled();

  await billing.restore();
  expect(store.sync).toHaveBeenCalled();
});

describe('offline', () => {
  beforeEach(() => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  });

  test('purchase and restore answer network', async () => {
    expect([await billing.purchase(productId), await billing.restore()]).toEqual([
      'network',
      'network',
    ]);
  });

  test("the store's cache is not taken as a clear answer", async () => {
    await expect(billing.getOwnedProductIds()).rejects.toThrow('offline');
  });
});

test('without the native module, purchases are not allowed', async () => {
  expect(await createPhoneBilling(null).purchase(productId)).toBe('notAllowed');
});

test.each([
  ['before the cutoff', true, '2026-12-31T23:59:59Z', true],
  ['at the cutoff', false, '2027-01-01T00:00:00Z', true],
  ['in the sandbox', false, '2013-08-01T00:00:00Z', false],
])('an iOS download %s is legacy: %s', async (_, isLegacy, time, isProduction) => {
  store.getAppTransaction.mockResolvedValue({
    isVerified: true,
    isProduction,
    purchasedAt: Date.parse(time),
  });
  expect((await billing.getLegacyReceipt()) !== null).toBe(isLegacy);
});

test('an unverified app transaction is no answer', async () => {
  store.getAppTransaction.mockResolvedValue({
    isVerified: false,
    isProduction: true,
    purchasedAt: 0,
  });
  await expect(billing.getLegacyReceipt()).rejects.toThrow('unverified');
});

test('on Android the first install time stands in for a receipt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getInstallationTimeAsync.mockResolvedValue(new Date(1000));
  expect(await billing.getLegacyReceipt()).toEqual({ purchasedAt: 1000 });
});

test('the app transaction is read once, and again after Restore', async () => {
  store.getAppTransaction.mockResolvedValue({ isVerified: true });
  for (const call of ['getLegacyReceipt', 'getLegacyReceipt', 'restore', 'getLegacyReceipt'])
    await billing[call]();
  expect(store.getAppTransaction).toHaveBeenCalledTimes(2);
});
