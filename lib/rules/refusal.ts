import type { ParseKeys } from 'i18next';

/** An action that a rule forbids. `reason` is the key of the message that tells the landlord why. */
export class Refusal extends Error {
  constructor(
    readonly reason: ParseKeys,
    readonly details: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}
