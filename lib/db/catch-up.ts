import type { Day } from '@/lib/rules/calendar';

import type { Database } from './database';
import { catchUpRepeats } from './expense-repeats';
import { catchUpRent } from './monthly-rent';

/** Enters everything that fell due while the app was closed. */
export function catchUp(db: Database, today: Day) {
  db.transaction((tx) => {
    catchUpRent(tx, today);
    catchUpRepeats(tx, today);
  });
}
