import { useRef } from 'react';

import { getReminderPlan, type ReminderPlan } from '@/lib/db/reminders';
import { t } from '@/lib/i18n';
import { scheduleReminders } from '@/lib/reminders/schedule';
import { useServices } from '@/lib/services/services';
import { useCanUsePro } from '@/lib/stores/entitlement';
import { showToast } from '@/lib/stores/toast';

import { useOnForeground } from './use-on-foreground';
import { useRead } from './use-read';

const NO_REMINDERS: ReminderPlan = { reminders: [], isEnabled: false };

export function useReminderPlan() {
  const canUsePro = useCanUsePro();
  return useRead(['reminders', canUsePro], (db, today) =>
    canUsePro ? getReminderPlan(db, today) : NO_REMINDERS,
  );
}

/** Replaces the phone's schedule when the plan changes, and on each return to the foreground. */
export function useScheduleReminders() {
  const { notifications } = useServices();
  const plan = useReminderPlan();
  const lastRun = useRef(Promise.resolve());

  // One run at a time, or quick edits would interleave and leave duplicates.
  function reschedule() {
    lastRun.current = lastRun.current
      .then(() => scheduleReminders(notifications, plan))
      .catch(() => showToast({ kind: 'error', message: t('reminders.notScheduled') }));
  }

  useOnForeground(reschedule, plan);
}
