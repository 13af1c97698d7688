import type { StackScreens } from '../routes';

export { CalendarScreen } from './CalendarScreen';

export const calendarScreens: StackScreens = {};
