import type { Reminders } from './notification';

/** A closed page can be woken only by a push service, and the app uses none. */
export const reminders: Reminders = {
  isAvailable: false,
  isAllowed: async () => false,
  replaceAll: async () => undefined,
  clear: async () => undefined,
  onOpened: () => () => undefined,
};
