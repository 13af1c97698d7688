/** A stand-in for expo-notifications, written from its types. It keeps iOS's limit of 64. */
export const phone = {};

export function resetNotifications() {
  Object.assign(phone, {
    status: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    scheduled: new Map(),
    shown: [],
    lastResponse: null,
    tap: undefined,
  });
}

const permission = () => ({ status: phone.status, canAskAgain: phone.status !== 'denied' });

export const notificationsModule = {
  __esModule: true,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    phone.timesAsked += 1;
    phone.status = phone.answer;
    return permission();
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  async scheduleNotificationAsync(request) {
    phone.scheduled.set(request.identifier, request);
    if (phone.scheduled.size > 64) throw new Error('iOS would drop one');
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tap = (request) => listener({ notification: { request } });
    return { remove() {} };
  },
};
