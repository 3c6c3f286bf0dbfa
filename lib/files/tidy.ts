/**
 * Runs the housekeeping around a change. If that fails the change itself has not, so the landlord
 * must not be told that it has.
 */
export function tidy(housekeeping: () => void) {
  try {
    housekeeping();
  } catch {
    return;
  }
}
