import { Refusal } from '@/lib/rules/refusal';

import { t } from '.';

/** The cause of a failure, in words for the landlord. */
export function describeError(error: Error): string {
  if (error instanceof Refusal) return t(error.reason, error.details);
  if (error.cause instanceof Error) return describeError(error.cause);
  if (/disk is full|no space|enough space|out of space|ENOSPC/i.test(error.message)) {
    return t('common.storageFull');
  }
  return t('common.unexpected', { cause: error.message });
}
