import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from './notification';

const CHANNEL = 'reminders';

// Without a handler, a reminder that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const reminders: Reminders = {
  isAvailable: true,

  async isAllowed(channel, mayAsk) {
    // Android 13 asks only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channel,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // Android says `denied` before it has asked, and `granted: true` with notifications switched off.
    const isGranted = ({ status }: { status: string }): boolean => status === 'granted';
    const held = await Notifications.getPermissionsAsync();
    if (isGranted(held) || !mayAsk || !held.canAskAgain) return isGranted(held);
    return isGranted(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  /** Those that stay are never cancelled, so a stop in the middle loses none of them. */
  async replaceAll(notifications) {
    const wanted = new Set(notifications.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const { id, at, title, body, date } of notifications) {
      // iOS refuses a time that has gone by, as one may have while the user was being asked.
      if (at.getTime() <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { date } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const date = response?.notification.request.content.data?.date;
      if (typeof date !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(date);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
