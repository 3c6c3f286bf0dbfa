import type { Database } from '@/lib/db/database';
import { instalments, payments, type Tenant, tenants } from '@/lib/db/schema';
import { createSettings } from '@/lib/db/settings';
import { settleTenant } from '@/lib/db/settlement';
import type { TenantInput } from '@/lib/db/tenant-writes';
import { type Day, earlier, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { dueDate } from '@/lib/rules/rent-status';
import { lastDayOf, monthsOwed } from '@/lib/rules/tenancy';

/** Lets a portfolio be loaded before onboarding. */
export function ensureSettings(db: Database) {
  createSettings(db, { currency: 'USD', taxYearStartMonth: 1 });
}

type Habit = (month: Month) => { amount: MinorUnits; dayOfMonth: number }[];

/** Adds a tenant as if they had been in the books since `enteredOn` or lease start, paying by `habit`. */
export function addTenantWithHistory(
  db: Database,
  input: TenantInput & { enteredOn?: Day },
  habit: Habit,
  today: Day,
): Tenant {
  const tenant = db
    .insert(tenants)
    .values({
      ...input,
      enteredOn: input.enteredOn ?? input.leaseStart,
      nextBillingMonth: shiftMonth(
        monthOf(earlier(lastDayOf({ leaseEnd: null, ...input }) ?? today, today)),
        1,
      ),
    })
    .returning()
    .get();
  const { id: tenantId, propertyId, monthlyRent: amountDue } = tenant;

  const months = db
    .insert(payments)
    .values(
      monthsOwed(tenant, monthOf(tenant.enteredOn), today).map((periodMonth) => ({
        tenantId,
        propertyId,
        periodMonth,
        amountDue,
        monthlyRent: amountDue,
      })),
    )
    .returning()
    .all();
  const received = months.flatMap(({ id: paymentId, periodMonth }) =>
    habit(periodMonth).map(({ amount, dayOfMonth }) => ({
      paymentId,
      propertyId,
      amount,
      paidOn: earlier(dueDate(periodMonth, dayOfMonth), today),
      method: 'transfer' as const,
    })),
  );
  if (received.length > 0) db.insert(instalments).values(received).run();
  settleTenant(db, tenantId);
  return tenant;
}
