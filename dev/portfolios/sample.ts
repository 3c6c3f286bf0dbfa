import type { Database } from '@/lib/db/database';
import { type ExpenseInput, saveExpense } from '@/lib/db/expense-writes';
import { saveProperty } from '@/lib/db/properties';
import type { TenantInput } from '@/lib/db/tenant-writes';
import {
  type Day,
  type Month,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
} from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import type { Files } from '@/lib/services/files';

import { addTenantWithHistory, ensureSettings } from './history';
import { addSampleRecords } from './sample-records';

/** A small portfolio that shows every state, dated from today. */
export function addSamplePortfolio(db: Database, files: Files, today: Day) {
  db.transaction((tx) => {
    ensureSettings(tx);
    const properties = addProperties(tx);
    addExpenses(tx, properties, today);
    addSampleRecords(tx, files, { properties, tenants: addTenants(tx, properties, today) }, today);
  });
}

function addProperties(db: Database) {
  const city = 'Sampleton';
  return {
    alder: saveProperty(db, {
      name: 'Alder Cottage',
      address1: '14 Alder Lane',
      city,
      monthlyRent: 1450_00,
      purchasePrice: 228000_00,
      notes: 'Stopcock is under the kitchen sink.',
    }),
    birch: saveProperty(db, {
      name: 'Birch Street Flat',
      unitLabel: 'Flat 2B',
      address1: '80 Birch Street',
      city,
      monthlyRent: 1200_00,
      purchasePrice: 174000_00,
    }),
    cedar: saveProperty(db, {
      name: 'Cedar House',
      address1: '5 Cedar Road',
      city,
      monthlyRent: 1900_00,
      reminderDay: 28,
      purchasePrice: 315000_00,
    }),
    dock: saveProperty(db, {
      name: 'Dockside Loft',
      unitLabel: 'Loft 4',
      address1: '2 Dock Parade',
      city,
      monthlyRent: 1650_00,
      reminderDay: 3,
    }),
    elm: saveProperty(db, {
      name: 'Elm Studio',
      address1: '31 Elm Court',
      city,
      monthlyRent: 850_00,
      purchasePrice: 119000_00,
    }),
  };
}

type PropertyIds = ReturnType<typeof addProperties>;

export type SampleIds = { properties: PropertyIds; tenants: ReturnType<typeof addTenants> };

function addTenants(db: Database, { alder, birch, cedar, dock, elm }: PropertyIds, today: Day) {
  const thisMonth = monthOf(today);
  const month = (offset: number) => monthRange(shiftMonth(thisMonth, offset));

  /** Pays in full on the 1st, but for the months in `paid`. */
  function add(
    firstName: string,
    lease: Omit<TenantInput, 'fullName'> & { enteredOn?: Day },
    paid: Record<Month, MinorUnits> = {},
  ) {
    const contact = {
      fullName: `${firstName} Sample`,
      phone: '+1 202 555 0100',
      email: `${firstName.toLowerCase()}@example.com`,
    };
    const habit = (periodMonth: Month) =>
      [{ amount: paid[periodMonth] ?? lease.monthlyRent, dayOfMonth: 1 }].filter(
        ({ amount }) => amount > 0,
      );
    return addTenantWithHistory(
      db,
      { ...contact, deposit: lease.monthlyRent, ...lease },
      habit,
      today,
    ).id;
  }

  return {
    ava: add('Ava', {
      propertyId: alder,
      status: 'active',
      leaseStart: month(-14).from,
      leaseEnd: month(9).to,
      monthlyRent: 1450_00,
    }),
    ben: add(
      'Ben',
      { propertyId: birch, status: 'active', leaseStart: month(-9).from, monthlyRent: 1200_00 },
      { [shiftMonth(thisMonth, -1)]: 700_00, [thisMonth]: 0 },
    ),
    cleo: add(
      'Cleo',
      {
        propertyId: cedar,
        status: 'active',
        leaseStart: month(-16).from,
        enteredOn: month(-13).from,
        leaseEnd: month(10).to,
        monthlyRent: 950_00,
      },
      { [thisMonth]: 400_00 },
    ),
    dev: add(
      'Dev',
      {
        propertyId: cedar,
        status: 'active',
        leaseStart: month(-12).from,
        leaseEnd: month(-1).to,
        monthlyRent: 950_00,
      },
      { [thisMonth]: 0 },
    ),
    eli: add('Eli', {
      propertyId: dock,
      status: 'notice',
      leaseStart: month(-10).from,
      leaseEnd: shiftDay(today, 38),
      monthlyRent: 1650_00,
    }),
    fay: add(
      'Fay',
      {
        propertyId: elm,
        status: 'former',
        leaseStart: month(-14).from,
        leaseEnd: month(-3).to,
        monthlyRent: 850_00,
        deposit: null,
      },
      { [shiftMonth(thisMonth, -3)]: 500_00 },
    ),
  };
}

function addExpenses(db: Database, { alder, birch, cedar, dock, elm }: PropertyIds, today: Day) {
  const add = (expense: ExpenseInput) => saveExpense(db, expense, today);
  const daysAgo = (days: number) => shiftDay(today, -days);

  const date = monthRange(shiftMonth(monthOf(today), -14)).from;
  add({
    date,
    repeats: 'monthly',
    propertyId: alder,
    category: 'mortgageInterest',
    amount: 612_40,
    vendor: 'Sample Bank',
  });
  add({
    date,
    repeats: 'monthly',
    propertyId: cedar,
    category: 'utilities',
    amount: 148_00,
    vendor: 'Sample Energy',
  });
  add({
    date: today,
    propertyId: null,
    category: 'management',
    amount: 90_00,
    vendor: 'Sample Accountants',
  });
  add({
    date: daysAgo(45),
    propertyId: elm,
    category: 'supplies',
    amount: 236_75,
    note: 'Paint and brushes',
  });
  add({
    date: daysAgo(100),
    propertyId: dock,
    category: 'insurance',
    amount: 740_00,
    vendor: 'Sample Mutual',
  });
  add({
    date: daysAgo(170),
    propertyId: cedar,
    category: 'repairs',
    amount: 7900_00,
    vendor: 'Sample Roofing',
    note: 'New roof',
  });
  add({
    date: daysAgo(260),
    propertyId: alder,
    category: 'tax',
    amount: 2140_00,
    vendor: 'Sampleton County',
  });
}
