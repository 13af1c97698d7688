import { termDay } from '../calendar/adapter';
import { dateParts, fromDayNumber, type IsoDate, toDayNumber } from '../calendar/dates';
import { jieOfDay } from '../calendar/days';
import { monthPlaceOfJie } from '../calendar/terms';
import { dayPlace } from '../cycle';
import { EngineError } from '../errors';
import { keysOf } from '../util';
import { cellOf, suitableIn } from './adapter';
import { ALMANAC_ACTIVITIES, type AlmanacActivity } from './vocabulary';

/** The longest search, counting both ends. */
export const MOST_SEARCH_DAYS = 90;

/** What people call an activity today, and the almanac's words for it. */
export const EVERYDAY_ACTIVITIES = {
  結婚: ['嫁娶'],
  訂婚: ['訂盟', '納采'],
  搬家: ['移徙', '入宅'],
  開業: ['開市'],
  簽約: ['立券', '交易'],
  旅行: ['出行'],
  裝修: ['修造'],
  買房: ['置產'],
  就職: ['赴任'],
  看病: ['求醫', '治病'],
  拜拜: ['祭祀', '祈福'],
  剪髮: ['理髮'],
  上樑: ['上梁'],
} as const satisfies Record<string, readonly AlmanacActivity[]>;

type EverydayActivity = keyof typeof EVERYDAY_ACTIVITIES;
export type Activity = EverydayActivity | AlmanacActivity;

/** The almanac only ever warns against these. */
const NEVER_SUITABLE: readonly Activity[] = ['行喪', '探病', '詞訟', '乘船'];

/** Whatever a search can find, everyday words first. */
export const ACTIVITIES: readonly Activity[] = [
  ...keysOf(EVERYDAY_ACTIVITIES),
  ...keysOf(ALMANAC_ACTIVITIES).filter((activity) => !NEVER_SUITABLE.includes(activity)),
];

export function isEveryday(activity: Activity): activity is EverydayActivity {
  return activity in EVERYDAY_ACTIVITIES;
}

export function almanacWordsFor(activity: Activity): readonly AlmanacActivity[] {
  return isEveryday(activity) ? EVERYDAY_ACTIVITIES[activity] : [activity];
}

/** The days whose 宜 lists the activity and does not hold 諸事不宜. */
export function findGoodDays(activity: Activity, from: IsoDate, to: IsoDate): IsoDate[] {
  const first = toDayNumber(from);
  const last = toDayNumber(to);
  const days = last - first + 1;
  if (days < 1) throw new EngineError('reversedRange');
  if (days > MOST_SEARCH_DAYS)
    throw new EngineError('rangeTooLong', { most: MOST_SEARCH_DAYS, days });

  const words = almanacWordsFor(activity);
  const { year, month } = dateParts(from);
  const found: IsoDate[] = [];
  for (let day = first, jie = jieOfDay(first, year, month); day <= last; jie += 2) {
    const monthPlace = monthPlaceOfJie(jie);
    for (const end = Math.min(last + 1, termDay(jie + 2)); day < end; day += 1) {
      const { activities, forbidsAll } = suitableIn(cellOf(monthPlace, dayPlace(day)));
      if (!forbidsAll && words.some((word) => activities.includes(word)))
        found.push(fromDayNumber(day));
    }
  }
  return found;
}
