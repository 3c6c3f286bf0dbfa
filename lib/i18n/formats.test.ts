import { GERMANY, US } from '@/test/support/regions';

import { createDateFormat } from './date-format';
import { createMoneyFormat } from './money-format';

test.each([
  ['USD', 1200_00, '$1,200.00'],
  ['USD', -0, '$0.00'],
  ['KRW', 500000, '₩500,000'],
  ['IDR', 1500_00, 'IDR\u00a01,500.00'],
])('%s %d is shown as %s', (currency, amount, shown) => {
  expect(createMoneyFormat(US, currency).format(amount)).toBe(shown);
});

test("amounts keep the region's decimal mark in a language that Intl does not pair with it", () => {
  const brazil = { code: 'BR', language: 'en', decimalMark: ',' };
  expect(createMoneyFormat(brazil, 'BRL').format(1200_50)).toContain('1.200,50');
});

test("a day is shown in the region's order, and does not move with the time zone", () => {
  expect(createDateFormat(US).day('2027-02-01')).toBe('Feb 1, 2027');
  expect(createDateFormat(GERMANY).day('2027-02-01')).toBe('1 Feb 2027');
});

test('months are Gregorian in a region with a calendar of its own', () => {
  expect(createDateFormat({ code: 'TH', language: 'th' }).month('2027-02')).toBe('February 2027');
});
