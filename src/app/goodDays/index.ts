import type { StackScreens } from '../routes';
import { GoodDaysScreen } from './GoodDaysScreen';

export const goodDayScreens: StackScreens = { GoodDays: GoodDaysScreen };
