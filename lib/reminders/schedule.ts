import type { ReminderPlan } from '@/lib/db/reminders';
import { toDate } from '@/lib/rules/calendar';
import { REMINDER_TIME } from '@/lib/rules/reminders';
import type { Notifications } from '@/lib/services/notifications';
import { useReminderPermission } from '@/lib/stores/reminder-permission';

import { describeReminder } from './wording';

export async function scheduleReminders(
  notifications: Notifications,
  { reminders, isEnabled }: ReminderPlan,
) {
  const isAllowed = isEnabled && (await askOnce(notifications));
  useReminderPermission.setState({ isRefused: isEnabled && !isAllowed });

  await notifications.replaceScheduled(
    (isAllowed ? reminders : []).map((reminder) => ({
      at: toDate(`${reminder.day}T${REMINDER_TIME}`),
      ...describeReminder(reminder),
    })),
  );
}

async function askOnce(notifications: Notifications) {
  const { granted, canAskAgain } = await notifications.getPermission();
  if (granted || !canAskAgain || useReminderPermission.getState().hasAsked) return granted;
  const answer = await notifications.requestPermission();
  useReminderPermission.setState({ hasAsked: true });
  return answer.granted;
}
