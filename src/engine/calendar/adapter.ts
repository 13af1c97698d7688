/** The calendar's only door to lunar-javascript, which is slow to ask twice. */
import { LunarYear, ShouXingUtil } from 'lunar-javascript';

import { remembered } from '../util';
import { SECONDS_A_DAY } from './dates';

export interface LunarMonth {
  readonly lunarYear: number;
  readonly lunarMonth: number;
  readonly isLeapMonth: boolean;
  /** The day number of its first day. */
  readonly firstDay: number;
  readonly days: number;
}

const JULIAN_DAY_OF_1970 = 2_440_588;
const DAYS_FROM_1970_TO_J2000 = 10_957.5;
/** The library counts the Sun's longitude from 春分 1999, in steps of 15°. */
const TERM_AT_LONGITUDE_ZERO = 1999 * 24 + 5;

/** Fifteen months from the previous year's month 11: all of the lunar and the Gregorian `year`. */
export const monthsAround = remembered((year: number): readonly LunarMonth[] =>
  LunarYear.fromYear(year)
    .getMonths()
    .map((month) => ({
      lunarYear: month.getYear(),
      lunarMonth: Math.abs(month.getMonth()),
      isLeapMonth: month.getMonth() < 0,
      firstDay: month.getFirstJulianDay() - JULIAN_DAY_OF_1970,
      days: month.getDayCount(),
    })),
);

/**
 * When a solar term begins, in whole seconds since 1970-01-01 00:00 on the UTC+8 clock.
 * Terms are numbered `year * 24 + n`, where 小寒 is 0, so the even ones are the twelve 節.
 */
export const termSeconds = remembered((termNumber: number): number => {
  const longitude = (termNumber - TERM_AT_LONGITUDE_ZERO) * (Math.PI / 12);
  return Math.round((ShouXingUtil.qiAccurate(longitude) + DAYS_FROM_1970_TO_J2000) * SECONDS_A_DAY);
});
