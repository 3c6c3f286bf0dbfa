import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/lib/i18n';

export type LocalNotification = {
  at: Date;
  title: string;
  body: string;
  data: Record<string, string>;
};

export type NotificationPermission = { granted: boolean; canAskAgain: boolean };

export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (data: unknown) => void): () => void;
};

const CHANNEL_ID = 'reminders';

export function createPhoneNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: ExpoNotifications.getPermissionsAsync,
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,

    async requestPermission() {
      await createChannel();
      return ExpoNotifications.requestPermissionsAsync();
    },

    async replaceScheduled(notifications) {
      await createChannel();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { at, ...content } of notifications) {
        // iOS rejects a time that has passed.
        if (at.getTime() <= Date.now()) continue;
        await ExpoNotifications.scheduleNotificationAsync({
          content: { ...content, sound: true },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    onTap(listener) {
      function report(response: ExpoNotifications.NotificationResponse | null) {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      report(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.title'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}
