import { EngineError } from '../errors';
import { moonOfDay, newMoonDay } from './adapter';
import {
  checkYear,
  type DateParts,
  dateParts,
  dayNumberOf,
  FIRST_YEAR,
  type IsoDate,
  isoDate,
  partsOfDay,
} from './dates';
import { type LunarMonth, monthOfDay, monthsAround } from './months';

export interface LunarDate {
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
}

/** January 1900 still lies in lunar 1899. */
export const FIRST_LUNAR_YEAR = FIRST_YEAR - 1;

/** The lunar date of a day of the Gregorian `year`. */
export function lunarOfDay(dayNumber: number, year: number): LunarDate {
  const { lunarYear, lunarMonth, isLeapMonth, firstDay } = monthOfDay(dayNumber, year);
  return { lunarYear, lunarMonth, lunarDay: dayNumber - firstDay + 1, isLeapMonth };
}

export function toLunar(date: IsoDate): LunarDate {
  const { year, month, day } = dateParts(date);
  return lunarOfDay(dayNumberOf(year, month, day), year);
}

/** In the supported range, a lunar year begins from 21 January to 20 February. */
const NEW_YEAR_SPAN = { january: 21, february: 20 };

/** Whether a date still lies in the lunar year before, without numbering the months if it can. */
export function isBeforeNewYear({ year, month, day }: DateParts): boolean {
  if (month > 2 || (month === 2 && day >= NEW_YEAR_SPAN.february)) return false;
  if (month === 1 && day < NEW_YEAR_SPAN.january) return true;
  const dayNumber = dayNumberOf(year, month, day);
  // Only a new moon on the span's first day can open either month 12 or month 1.
  const early = dayNumberOf(year, 1, NEW_YEAR_SPAN.january) - newMoonDay(moonOfDay(dayNumber));
  return early === 0 ? lunarOfDay(dayNumber, year).lunarYear < year : early > 0;
}

/** The twelve or thirteen months of a lunar year, in order. */
export function lunarMonthsOf(lunarYear: number): LunarMonth[] {
  if (lunarYear !== FIRST_LUNAR_YEAR) checkYear(lunarYear);
  return monthsAround(lunarYear).filter((month) => month.lunarYear === lunarYear);
}

/** Throws unless the lunar date exists. Its day may lie just outside the supported range. */
function dayOfLunar({ lunarYear, lunarMonth, lunarDay, isLeapMonth }: LunarDate): number {
  const months = lunarMonthsOf(lunarYear);
  const month = months.find((m) => m.lunarMonth === lunarMonth && m.isLeapMonth === isLeapMonth);
  if (!month && isLeapMonth) {
    const leap = months.find((m) => m.isLeapMonth);
    throw leap
      ? new EngineError('otherLeapMonth', { year: lunarYear, leapMonth: leap.lunarMonth })
      : new EngineError('noLeapMonthInYear', { year: lunarYear });
  }
  if (!month || !Number.isInteger(lunarDay) || lunarDay < 1 || lunarDay > 30) {
    throw new EngineError('noSuchLunarDate');
  }
  if (lunarDay > month.days) throw new EngineError('shortLunarMonth', { days: month.days });
  return month.firstDay + lunarDay - 1;
}

export function toSolar(date: LunarDate): IsoDate {
  const parts = partsOfDay(dayOfLunar(date));
  checkYear(parts.year);
  return isoDate(parts);
}

/** 初一 and 十五, the days of the new and the full moon. */
export function isMoonDay({ lunarDay }: LunarDate): boolean {
  return lunarDay === 1 || lunarDay === 15;
}
