import type { MinorUnits } from './money';

/** Rounded down, so that 2.96 times the rent never passes for three. */
export const incomeMultiple = ({
  monthlyIncome,
  monthlyRent,
}: {
  monthlyIncome: MinorUnits | null;
  monthlyRent: MinorUnits;
}) => (monthlyIncome === null ? null : Math.floor((monthlyIncome * 10) / monthlyRent) / 10);
