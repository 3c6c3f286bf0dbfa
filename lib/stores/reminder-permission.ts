import { createSavedStore } from './saved-store';

/** Android lets an app prompt again after a refusal. `hasAsked` keeps it to the one prompt. */
export const useReminderPermission = createSavedStore('reminderPermission', {
  hasAsked: false,
  isRefused: false,
});
