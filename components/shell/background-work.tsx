import { useEffect } from 'react';

import { openReminder } from '@/components/reminders/open-reminder';
import { useFollowEntitlement } from '@/lib/hooks/use-billing';
import { useLaunchCleanup } from '@/lib/hooks/use-launch-cleanup';
import { useScheduleReminders } from '@/lib/hooks/use-reminders';
import { useServices } from '@/lib/services/services';

/** What runs whichever screen is open. A component of its own, so that it re-renders none. */
export function BackgroundWork() {
  const { notifications } = useServices();
  useFollowEntitlement();
  useScheduleReminders();
  useLaunchCleanup();
  useEffect(() => notifications.onTap(openReminder), [notifications]);
  return null;
}
