import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const orderOf = (call) => call.mock.invocationCallOrder[0];
const reminderIn = (ms) => ({
  at: new Date(Date.now() + ms),
  title: 'Rent',
  body: 'Due',
  data: {},
});

let notifications;
beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  notifications = createPhoneNotifications();
});

test('the old schedule is cancelled before the new one is set by date', async () => {
  const reminder = reminderIn(60_000);
  await notifications.replaceScheduled([reminder]);

  expect(orderOf(Expo.cancelAllScheduledNotificationsAsync)).toBeLessThan(
    orderOf(Expo.scheduleNotificationAsync),
  );
  expect(Expo.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: reminder.at,
    channelId: 'reminders',
  });
});

test('a time that has passed is not scheduled', async () => {
  await notifications.replaceScheduled([reminderIn(-1)]);
  expect(Expo.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("Android's channel exists before permission is asked", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifications.requestPermission();
  expect(orderOf(Expo.setNotificationChannelAsync)).toBeLessThan(
    orderOf(Expo.requestPermissionsAsync),
  );
});

test('a reminder shows while the app is open', async () => {
  const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported, then cleared', () => {
  Expo.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { tenantId: 'a' } } } },
  });
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener).toHaveBeenCalledWith({ tenantId: 'a' });
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});
