import { fireEvent, screen } from '@testing-library/react-native';

import { countRows } from '@/lib/db/database';
import { expenses } from '@/lib/db/schema';
import { failOn } from '@/test/support/books';
import { fill, tabBar, tap } from '@/test/support/landlord';
import { flush, launch } from '@/test/support/launch';

const saveButton = () => screen.getByRole('button', { name: 'Save' });

let db;
beforeEach(async () => {
  ({ db } = await launch({ url: '/expenses/new' }));
});

test('Save is disabled until the required fields are valid', async () => {
  expect(saveButton()).toBeDisabled();
  await fill({ Amount: '12' });
  expect(saveButton()).toBeEnabled();
});

test.each([
  ['twelve', 'Enter an amount, like 1200.00'],
  ['12.345', 'USD has only 2 decimals'],
  ['1234567890123', 'An amount can have at most 12 whole digits'],
  ['0', 'Amount must be greater than 0'],
])('the amount %p is refused with its reason', async (text, message) => {
  await fill({ Amount: text });
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a double tap saves once', async () => {
  await fill({ Amount: '12' });

  const save = saveButton();
  fireEvent.press(save);
  fireEvent.press(save);
  await flush();

  expect(countRows(db, expenses)).toBe(1);
});

test('a failed save says why and keeps what was typed', async () => {
  failOn(db, 'insert on expenses');
  await fill({ Amount: '12' });

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/wasn't saved.*out of storage/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('a failed save can be tried again', async () => {
  const mend = failOn(db, 'insert on expenses');
  await fill({ Amount: '12' });
  await tap('Save');

  mend();
  await tap('Save');

  expect(countRows(db, expenses)).toBe(1);
});

test('leaving with changes asks first, and "Keep editing" keeps them', async () => {
  await fill({ Amount: '12' });

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('"Discard" leaves without saving', async () => {
  await fill({ Amount: '12' });

  await tap('Back');
  await tap('Discard');

  expect(screen.getByLabelText(/Expenses: \$0\.00/)).toBeOnTheScreen();
});

test('a form has no tab bar', () => {
  expect(tabBar()).toBeUndefined();
});
