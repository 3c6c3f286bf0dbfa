import { fireEvent, screen } from '@testing-library/react-native';

import { listExpenses } from '@/lib/db/expenses';
import { getMaintenance } from '@/lib/db/maintenance';
import { calendarYear } from '@/lib/rules/periods';
import { createBooks, givenProperty } from '@/test/support/books';
import { choose, fill, pickDate, tap } from '@/test/support/landlord';
import { flush } from '@/test/support/launch';
import { launchLapsed, launchPro } from '@/test/support/plans';
import { givenRequest } from '@/test/support/records';

const url = '/maintenance';

let db, propertyId;
beforeEach(() => {
  db = createBooks();
  propertyId = givenProperty(db);
});

const expenses = () => listExpenses(db, calendarYear(2027));

async function move(action) {
  await tap('Change status of Leaking tap');
  await tap(action);
}

test('a new request is listed under its status', async () => {
  await launchPro({ db, url });

  await tap('Add request');
  await fill({ Title: 'No hot water' });
  await choose('Urgent');
  await tap('Save');

  expect(screen.getByRole('heading', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'No hot water' })).toHaveTextContent(/Urgent/);
});

test('requests are grouped by status, urgent first', async () => {
  for (const [status, priority] of [
    ['done', 'urgent'],
    ['open', 'low'],
    ['waiting', 'normal'],
    ['open', 'urgent'],
    ['open', 'normal'],
  ]) {
    givenRequest(db, { propertyId, status, priority, title: `${status} ${priority}` });
  }

  await launchPro({ db, url });

  expect(screen.getAllByText(/^(open|waiting|done) /).map(({ props }) => props.children)).toEqual([
    'open urgent',
    'open normal',
    'open low',
    'waiting normal',
    'done urgent',
  ]);
});

test('a swipe moves the status on', async () => {
  givenRequest(db, { propertyId });
  await launchPro({ db, url });

  fireEvent(screen.UNSAFE_getByType('Swipeable'), 'swipeableOpen');
  await flush();

  expect(screen.getByRole('heading', { name: 'In progress' })).toBeOnTheScreen();
});

test('done sets the closed date and reopening clears it', async () => {
  const id = givenRequest(db, { propertyId });
  await launchPro({ db, url });

  await move('Mark done');
  expect(getMaintenance(db, id).closedOn).toBe('2027-03-10');

  await move('Reopen');
  expect(getMaintenance(db, id).closedOn).toBeNull();
});

test('after a lapse neither the swipe nor the menu is offered', async () => {
  givenRequest(db, { propertyId });
  await launchLapsed({ db, url });

  expect(screen.UNSAFE_queryByType('Swipeable')).toBeNull();
  expect(screen.queryByRole('button', { name: /Change status/ })).toBeNull();
});

describe("a finished job's cost", () => {
  beforeEach(async () => {
    givenRequest(db, { propertyId, cost: 140_00 });
    await launchPro({ db, url });
    await move('Mark done');
  });

  test('becomes one repairs expense, however often the job is reopened', async () => {
    await tap('Record expense');
    await move('Reopen');
    await move('Mark done');

    expect(screen.queryByText('Record the cost?')).toBeNull();
    expect(expenses()).toMatchObject([
      { propertyId, category: 'repairs', amount: 140_00, date: '2027-03-10' },
    ]);
  });

  test('can be recorded later from the request', async () => {
    await tap('Not now');
    expect(expenses()).toEqual([]);

    await tap('Leaking tap');
    await tap('Record expense');
    expect(expenses()).toHaveLength(1);
  });

  test('moves to the right tax year when the closed date is corrected', async () => {
    for (const step of ['Record expense', 'Leaking tap', 'Edit request']) await tap(step);
    await pickDate('Opened', '2026-12-01');
    await pickDate('Closed', '2026-12-20');
    await tap('Save');

    expect(listExpenses(db, calendarYear(2026))).toMatchObject([{ date: '2026-12-20' }]);
  });

  test('cannot be cleared while its expense stands', async () => {
    for (const step of ['Record expense', 'Leaking tap', 'Edit request']) await tap(step);
    await fill({ Cost: '' });
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Delete that expense/);
  });

  test('changes its expense when it is corrected', async () => {
    for (const step of ['Record expense', 'Leaking tap', 'Edit request']) await tap(step);
    await fill({ Cost: '165' });
    await tap('Save');

    expect(expenses()).toMatchObject([{ amount: 165_00 }]);
  });
});
