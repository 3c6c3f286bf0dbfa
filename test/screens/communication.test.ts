import { screen } from '@testing-library/react-native';

import { listNotes, saveNote } from '@/lib/db/communication-notes';
import { createBooks, givenTenant } from '@/test/support/books';
import { choose, fill, pickDate, section, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db, tenantId;
beforeEach(() => {
  db = createBooks();
  tenantId = givenTenant(db, {
    enteredOn: '2027-02-01',
    phone: '(202) 555-0100',
    email: 'ava@example.com',
  });
});

const openTenant = (id = tenantId) => launch({ db, url: `/tenants/${id}` });
const log = () => section('Communication log');

test('a note is logged with its date and channel', async () => {
  await openTenant();

  await tap('Add note', log());
  await fill({ Summary: 'Will pay on Friday' });
  await choose('In person');
  await pickDate('Date', '2027-03-08');
  await tap('Save');

  expect(log().getByRole('button', { name: 'In person · Mar 8, 2027' })).toHaveTextContent(
    /Will pay on Friday/,
  );
});

describe('a logged note', () => {
  beforeEach(async () => {
    saveNote(db, { tenantId, date: '2027-03-01T09:30:00', channel: 'call', summary: 'No answer' });
    await openTenant();
  });

  test('can be edited', async () => {
    await tap('No answer');
    await fill({ Summary: 'Left a message' });
    await tap('Save');
    expect(log().getByText('Left a message')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    for (const step of ['No answer', 'Delete note', 'Delete']) await tap(step);
    expect(log().getByText(/No notes yet/)).toBeOnTheScreen();
  });

  test('is erased with its tenant', async () => {
    for (const step of ['More actions', 'Delete tenant', 'Delete']) await tap(step);
    expect(listNotes(db, { tenantId, limit: 1 }).count).toBe(0);
  });
});

test.each([
  ['Call', 'tel:2025550100'],
  ['Text', 'sms:2025550100'],
  ['Email', 'mailto:ava@example.com'],
])("%s opens the phone's own app", async (button, link) => {
  const { links } = await openTenant();
  await tap(button);
  expect(links.open).toHaveBeenCalledWith(link);
});

test('a tablet that cannot call says so', async () => {
  const { links } = await openTenant();
  links.open.mockRejectedValue(new Error());
  await tap('Call');
  expect(screen.getByRole('alert')).toHaveTextContent('No app on this device can open that.');
});

test('"Send reminder" drafts a message with the amount and the months', async () => {
  const { links } = await openTenant();

  await tap('Send reminder');
  await tap('By text');

  expect(decodeURIComponent(links.open.mock.lastCall[0])).toMatch(
    /^sms:2025550100&body=Hello Ava Sample.*\$2,000\.00.*February 2027, March 2027/,
  );
});

test('a reminder that was sent can be logged', async () => {
  await openTenant();
  for (const step of ['Send reminder', 'By email', 'Log it']) await tap(step);
  expect(log().getByRole('button', { name: 'Email · Mar 10, 2027' })).toHaveTextContent(
    /reminder about \$2,000\.00/,
  );
});

test('a reminder for a tenant with no contact details asks for some', async () => {
  await openTenant(givenTenant(db, { enteredOn: '2027-03-01' }));
  await tap('Send reminder');
  expect(screen.getByText('Add a phone number or an email address first.')).toBeOnTheScreen();
});
