import type { Day, Month } from './calendar';
import type { MinorUnits } from './money';

/** Worst first. */
export const RENT_STATUSES = ['late', 'pending', 'partial', 'paid'] as const;
export type RentStatus = (typeof RENT_STATUSES)[number];

export const MAX_REMINDER_DAY = 28;

type Amounts = { amountDue: MinorUnits; amountPaid: MinorUnits };

export const dueDate = (month: Month, reminderDay: number | null): Day =>
  `${month}-${String(reminderDay ?? 1).padStart(2, '0')}`;

export const amountOwed = ({ amountDue, amountPaid }: Amounts): MinorUnits =>
  Math.max(amountDue - amountPaid, 0);

export function rentStatus(payment: Amounts & { dueOn: Day }, today: Day): RentStatus {
  if (amountOwed(payment) === 0) return 'paid';
  if (today > payment.dueOn) return 'late';
  return payment.amountPaid > 0 ? 'partial' : 'pending';
}

export const worstStatus = (payments: { status: RentStatus }[]): RentStatus =>
  RENT_STATUSES.find((status) => payments.some((payment) => payment.status === status)) ?? 'paid';

export const worstFirst = (a: { status: RentStatus }, b: { status: RentStatus }) =>
  RENT_STATUSES.indexOf(a.status) - RENT_STATUSES.indexOf(b.status);
