import type { Reminder } from '@/lib/db/reminders';
import { t } from '@/lib/i18n';

const MOST_NAMES = 3;

function listNames(tenants: { fullName: string }[]) {
  const names = tenants
    .slice(0, MOST_NAMES)
    .map(({ fullName }) => fullName)
    .join(', ');
  return tenants.length > MOST_NAMES
    ? t('reminders.andMore', { names, count: tenants.length - MOST_NAMES })
    : names;
}

/** It names no amount, since it can show on a locked screen. */
export function describeReminder({ unpaid, leaseEnding }: Reminder) {
  const lines = [
    unpaid.length > 0 && t('reminders.bodies.rent', { names: listNames(unpaid) }),
    leaseEnding.length > 0 && t('reminders.bodies.lease', { names: listNames(leaseEnding) }),
  ].filter(Boolean);
  const onlyKind = unpaid.length > 0 ? 'rent' : 'lease';
  const [tenantId = '', ...otherIds] = new Set([...unpaid, ...leaseEnding].map(({ id }) => id));

  return {
    title: t(`reminders.titles.${lines.length > 1 ? 'both' : onlyKind}`),
    body: lines.join('\n'),
    /** Empty when the reminder is about several tenants. */
    data: { tenantId: otherIds.length > 0 ? '' : tenantId },
  };
}
