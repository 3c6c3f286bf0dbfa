import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Database } from '@/lib/db/database';
import { saveProperty } from '@/lib/db/properties';
import {
  applicants,
  documents,
  EXPENSE_CATEGORIES,
  expenses,
  inspections,
  maintenanceRequests,
} from '@/lib/db/schema';
import { PDF } from '@/lib/files/attachments';
import { ATTACHMENTS_FOLDER } from '@/lib/files/folders';
import {
  type Day,
  earlier,
  listMonths,
  type Month,
  monthOf,
  monthRange,
  shiftMonth,
} from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { dueDate } from '@/lib/rules/rent-status';

import { addTenantWithHistory, ensureSettings } from './history';

export type PortfolioSize = { properties: number; years: number; seed: number };

/** Where one property's history is generated from. `roll` includes both ends. */
type Source = {
  db: Database;
  today: Day;
  firstMonth: Month;
  roll: (min: number, max: number) => number;
};

/** The same seed always gives the same figures. */
export function addGeneratedPortfolio(
  db: Database,
  { properties, years, seed }: PortfolioSize,
  today: Day,
) {
  const generator = xoroshiro128plus(seed);
  const roll = (min: number, max: number) => uniformInt(generator, min, max);
  const firstMonth = shiftMonth(monthOf(today), 1 - years * 12);

  db.transaction((tx) => {
    ensureSettings(tx);
    const source = { db: tx, today, firstMonth, roll };
    for (let number = 1; number <= properties; number++) {
      const monthlyRent = roll(70, 260) * 10_00;
      const propertyId = saveProperty(tx, {
        name: `Sample Property ${number}`,
        address1: `${number} Sample Street`,
        city: 'Sampleton',
        monthlyRent,
        reminderDay: roll(1, 28),
        purchasePrice: monthlyRent * roll(140, 220),
      });
      addTenancies(source, propertyId, monthlyRent);
      addExpenses(source, propertyId);
      addYearlyRecords(source, propertyId);
    }
  });
}

function addTenancies(source: Source, propertyId: string, monthlyRent: MinorUnits) {
  const { db, today, firstMonth, roll } = source;
  let start = firstMonth;
  while (start <= monthOf(today)) {
    const end = shiftMonth(start, roll(11, 47));
    addTenantWithHistory(
      db,
      {
        propertyId,
        fullName: `Sample Tenant ${roll(1000, 9999)}`,
        leaseStart: monthRange(start).from,
        leaseEnd: monthRange(end).to,
        status: end < monthOf(today) ? 'former' : 'active',
        monthlyRent,
      },
      (month) => rollInstalments(source, month, monthlyRent),
      today,
    );
    start = shiftMonth(end, roll(1, 3));
  }
}

function rollInstalments({ today, roll }: Source, month: Month, rent: MinorUnits) {
  const unpaidPerThousand = month === monthOf(today) ? 400 : 3;
  if (roll(1, 1000) <= unpaidPerThousand) return [];
  const amounts = roll(1, 8) === 1 ? [rent / 2, rent / 2] : [rent];
  return amounts.map((amount) => ({ amount, dayOfMonth: roll(1, 28) }));
}

function addExpenses({ db, today, firstMonth, roll }: Source, propertyId: string) {
  const rows = listMonths(firstMonth, monthOf(today)).flatMap((month) =>
    Array.from({ length: roll(1, 3) }, () => ({
      propertyId,
      date: earlier(dueDate(month, roll(1, 28)), today),
      category: EXPENSE_CATEGORIES[roll(0, EXPENSE_CATEGORIES.length - 1)] ?? 'other',
      amount: roll(15_00, 450_00),
      vendor: `Sample Vendor ${roll(1, 40)}`,
    })),
  );
  db.insert(expenses).values(rows).run();
}

/** One of each Pro record a year. The documents have no files, so they show as missing. */
function addYearlyRecords({ db, today, firstMonth, roll }: Source, propertyId: string) {
  for (let month = firstMonth; month <= monthOf(today); month = shiftMonth(month, 12)) {
    const date = dueDate(month, roll(1, 28));
    const fileUri = `${ATTACHMENTS_FOLDER}/${propertyId}-${month}.pdf`;
    db.insert(documents)
      .values({
        propertyId,
        title: `Sample policy ${month}`,
        type: 'insurance',
        fileUri,
        mimeType: PDF,
        sizeBytes: 0,
      })
      .run();
    db.insert(inspections)
      .values({
        propertyId,
        date,
        type: 'routine',
        status: 'completed',
        score: roll(50, 100),
        photoUris: [],
      })
      .run();
    db.insert(maintenanceRequests)
      .values({
        propertyId,
        title: 'Sample repair',
        priority: 'normal',
        openedOn: date,
        ...(roll(1, 20) === 1 ? { status: 'open' } : { status: 'done', closedOn: date }),
      })
      .run();
    db.insert(applicants)
      .values({
        propertyId,
        fullName: `Sample Applicant ${roll(1000, 9999)}`,
        decision: 'declined',
      })
      .run();
  }
}
