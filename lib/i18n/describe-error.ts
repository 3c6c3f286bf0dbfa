import { Refusal } from '@/lib/rules/refusal';

import { t } from '.';

/** The cause of a failure, in words for the landlord. */
export function describeError(error: Error): string {
  if (error instanceof Refusal) return t(error.reason, error.details);
  // Drizzle's own message is the whole query. What went wrong is its cause.
  const cause = String(error.cause ?? error.message);
  const isFull = /disk is full|no space|enough space|out of space|ENOSPC/i.test(cause);
  return isFull ? t('common.storageFull') : t('common.unexpected', { cause });
}
