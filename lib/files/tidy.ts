/**
 * Runs housekeeping that follows a change already committed. Its failure must not be reported as
 * the change's, and the next launch sweeps up what it leaves.
 */
export function tidy(housekeeping: () => void) {
  try {
    housekeeping();
  } catch {
    return;
  }
}
