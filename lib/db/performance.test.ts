import { createBooks, givenProperty, givenTenant, TODAY } from '@/test/support/books';

import { getPerformance } from './performance';
import { markAsSold } from './sale';

function performanceIfSoldOn(soldOn) {
  const db = createBooks();
  const id = givenProperty(db);
  givenTenant(db, { propertyId: id, leaseStart: '2025-01-01' });
  markAsSold(db, { id, soldOn }, TODAY);
  return getPerformance(db, TODAY).rows;
}

test('the days since a sale do not count as vacant', () => {
  expect(performanceIfSoldOn('2026-09-30')).toMatchObject([{ occupancy: 100 }]);
});

test('a property sold before the window is left out', () => {
  expect(performanceIfSoldOn('2026-03-31')).toEqual([]);
});
