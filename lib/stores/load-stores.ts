import { useBackupStatus } from './backup-status';
import { useEntitlementStore } from './entitlement';
import { usePreferences } from './preferences';
import { useReminderPermission } from './reminder-permission';

export const savedStores = [
  usePreferences,
  useEntitlementStore,
  useReminderPermission,
  useBackupStatus,
];

/** Launch waits for the saved stores, so that no screen first shows a default. */
export async function loadStores() {
  await Promise.all(savedStores.map(async (store) => store.persist.rehydrate()));
}
