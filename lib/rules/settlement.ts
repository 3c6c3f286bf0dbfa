import { type MinorUnits, sumOf } from './money';

type RentMonth = { amountDue: MinorUnits; amountEntered: MinorUnits };

const surplusOf = (month: RentMonth) => Math.max(month.amountEntered - month.amountDue, 0);
const shortfallOf = (month: RentMonth) => Math.max(month.amountDue - month.amountEntered, 0);

/**
 * Spreads one tenant's money over their months, which come oldest first. Money covers the month it
 * was entered for, any surplus covers the oldest short months, and the rest stays put as credit.
 */
export function settle<Month extends RentMonth>(months: Month[]) {
  const moved = Math.min(sumOf(months, surplusOf), sumOf(months, shortfallOf));
  let leftToTake = moved;
  let leftToGive = moved;

  return months.map((month) => {
    const taken = Math.min(surplusOf(month), leftToTake);
    const given = Math.min(shortfallOf(month), leftToGive);
    leftToTake -= taken;
    leftToGive -= given;
    return { ...month, amountPaid: month.amountEntered - taken + given };
  });
}
