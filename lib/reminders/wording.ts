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
  const kinds = [
    { kind: 'rent', tenants: unpaid },
    { kind: 'lease', tenants: leaseEnding },
  ] as const;
  const [first, ...others] = kinds.filter(({ tenants }) => tenants.length > 0);
  const tenantIds = [...new Set([...unpaid, ...leaseEnding].map(({ id }) => id))];

  return {
    title: t(`reminders.titles.${first && others.length === 0 ? first.kind : 'both'}`),
    body: kinds
      .filter(({ tenants }) => tenants.length > 0)
      .map(({ kind, tenants }) => t(`reminders.bodies.${kind}`, { names: listNames(tenants) }))
      .join('\n'),
    /** Empty when the reminder is about several tenants. */
    data: { tenantId: tenantIds.length === 1 ? tenantIds.join() : '' },
  };
}
