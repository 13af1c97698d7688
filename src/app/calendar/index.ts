import type { StackScreens } from '../routes';
import { DayDetailScreen } from './DayDetailScreen';

export { CalendarScreen } from './CalendarScreen';

export const calendarScreens: StackScreens = { DayDetail: DayDetailScreen };
