import type { Day } from './calendar';
import type { MinorUnits } from './money';

type Account = { balance: MinorUnits; deposit: MinorUnits | null; depositSettledOn: Day | null };

/** What stands between a landlord and a tenant who has left. */
export function amountsToSettle({ balance, deposit, depositSettledOn }: Account) {
  const credit = Math.max(-balance, 0);
  const depositHeld = depositSettledOn ? 0 : (deposit ?? 0);
  return { credit, depositHeld, arrears: Math.max(balance, 0), isOpen: credit + depositHeld > 0 };
}

export type AmountsToSettle = ReturnType<typeof amountsToSettle>;
