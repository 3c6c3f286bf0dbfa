import fc from 'fast-check';

import { createMoneyFormat } from '@/lib/i18n/money-format';

import { toPlainAmount } from './money';
import { parseAmount } from './parse-amount';

const US = { currency: 'USD', digits: 2, decimalMark: '.' };
const GERMANY = { currency: 'EUR', digits: 2, decimalMark: ',' };
const KOREA = { currency: 'KRW', digits: 0, decimalMark: '.' };
const KUWAIT = { currency: 'KWD', digits: 3, decimalMark: '.' };

test.each([
  '1200.50',
  '1200,5',
  '1,200.50',
  '1.200,50',
  '1 200,50',
  "1'200.50",
  '  1200.5  ',
  '1, 200.50',
  '$1,200.50',
  'US$ 1200.50',
  '1.200,50 €',
  '1200.50 usd',
  'kr. 1.200,50',
  '１２００．５０',
  '١٢٠٠٫٥٠',
  '1200.5000',
])('%p reads the same in every region', (text) => {
  expect(parseAmount(text, US)).toEqual({ amount: 1200_50 });
  expect(parseAmount(text.replace('usd', 'eur'), GERMANY)).toEqual({ amount: 1200_50 });
});

test.each([
  ['12,50', 1250, GERMANY],
  ['1.200', 120000, GERMANY],
  ['850,-', 85000, GERMANY],
  ['1,200', 120000, US],
  ['1100.10', 110010, US],
  ['1,20,000', 12000000, US],
  ['.5', 50, US],
  ['12.', 1200, US],
  ['-$5', -500, US],
  ['($5.00)', -500, US],
  ['-0', 0, US],
  ['500000', 500000, KOREA],
  ['500000.00', 500000, KOREA],
  ['1.200', 1200, KUWAIT],
])('%p is %d minor units', (text, amount, notation) => {
  expect(parseAmount(text, notation)).toEqual({ amount });
});

test.each([
  '',
  '.',
  '$',
  'abc',
  '1.2k',
  '1e3',
  '12 50',
  '1,2,3',
  '1.200.50',
  '1..2',
  '10-20',
  '--5',
])('%p is not guessed at', (text) => {
  expect(parseAmount(text, US)).toEqual({ problem: 'notAnAmount' });
});

test.each([
  ['12.345', US],
  ['1.200', US],
  ['1,200', GERMANY],
  ['100.5', KOREA],
])('%p has too many decimals', (text, notation) => {
  expect(parseAmount(text, notation)).toEqual({ problem: 'tooManyDecimals' });
});

test('twelve whole digits are the most', () => {
  expect(parseAmount('999999999999.99', US)).toEqual({ amount: 999999999999_99 });
  expect(parseAmount('1000000000000', US)).toEqual({ problem: 'tooLarge' });
});

const anyAmount = fc.integer({ min: -999_999_999_999, max: 999_999_999_999 });

test('an amount put in a field reads back exactly', () => {
  fc.assert(
    fc.property(anyAmount, fc.constantFrom(US, GERMANY, KOREA, KUWAIT), (amount, notation) => {
      expect(parseAmount(toPlainAmount(amount, notation), notation)).toEqual({ amount });
    }),
  );
});

test('an amount copied from the screen reads back exactly', () => {
  const formats = [
    createMoneyFormat({ language: 'en', code: 'US', decimalMark: '.' }, 'USD'),
    createMoneyFormat({ language: 'en', code: 'IN', decimalMark: '.' }, 'INR'),
    createMoneyFormat({ language: 'fr', code: 'FR', decimalMark: ',' }, 'EUR'),
    createMoneyFormat({ language: 'sv', code: 'SE', decimalMark: ',' }, 'SEK'),
    createMoneyFormat({ language: 'ko', code: 'KR', decimalMark: '.' }, 'KRW'),
  ];
  fc.assert(
    fc.property(anyAmount, fc.constantFrom(...formats), (amount, money) => {
      expect(money.parse(money.format(amount))).toEqual({ amount });
    }),
  );
});
