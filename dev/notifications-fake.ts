import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/lib/services/notifications';

type Phone = {
  permission: NotificationPermission;
  scheduled: LocalNotification[];
  timesAsked: number;
};

/** Keeps the schedule in memory. `allows` is how the landlord answers the permission prompt. */
export function createNotificationsFake({
  allows = true,
  launchedBy,
}: { allows?: boolean; launchedBy?: unknown } = {}) {
  const phone: Phone = {
    permission: { granted: false, canAskAgain: true },
    scheduled: [],
    timesAsked: 0,
  };
  const listeners = new Set<(data: unknown) => void>();

  const notifications: Notifications = {
    getPermission: async () => phone.permission,
    async requestPermission() {
      phone.timesAsked += 1;
      phone.permission = { granted: allows, canAskAgain: true };
      return phone.permission;
    },
    // In steps, as on a phone, so that two calls at once would leave duplicates.
    async replaceScheduled(replacements) {
      phone.scheduled = [];
      await new Promise((resolve) => setTimeout(resolve, 5));
      phone.scheduled.push(...replacements);
    },
    async dismissDelivered() {},
    onTap(listener) {
      if (launchedBy) listener(launchedBy);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const tap = ({ data }: LocalNotification) => listeners.forEach((listener) => listener(data));
  return { ...notifications, phone, tap };
}
