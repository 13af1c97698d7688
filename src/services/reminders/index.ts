export type { LocalNotification } from './notification';
export { reminders } from './reminders';
