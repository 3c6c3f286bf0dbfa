import type { MinorUnits } from './money';

/** Where a swipe takes a request. */
export const NEXT_STATUS = {
  open: 'inProgress',
  inProgress: 'done',
  waiting: 'inProgress',
  done: 'open',
} as const;

type Job = { status: string; cost: MinorUnits | null; expenseId: string | null };

/** A finished job's cost that is not yet among the expenses. */
export const unrecordedCost = ({ status, cost, expenseId }: Job) =>
  status === 'done' && !expenseId && cost ? cost : null;
