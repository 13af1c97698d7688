import { termDay } from '../calendar/adapter';
import { dayNumberOf, FIRST_YEAR, LAST_YEAR, weekdayOf } from '../calendar/dates';
import { monthsAround } from '../calendar/months';
import { type SolarTerm, termNumberOf } from '../calendar/terms';
import { mod } from '../util';
import type { Entry, HolidayKind } from './holiday';

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const SATURDAY = 6;

/** The day numbers within a Gregorian year. A lunar date near New Year can come twice, or never. */
export type When = (year: number) => number[];

/** A named day, and the first and last years in which it is kept. */
export type Rule = readonly [name: string, when: When, from?: number, until?: number];

export function on(month: number, day: number): When {
  return (year) => [dayNumberOf(year, month, day)];
}

export function nth(count: number, weekday: number, month: number): When {
  return (year) => {
    const first = dayNumberOf(year, month, 1);
    return [first + mod(weekday - weekdayOf(first), 7) + (count - 1) * 7];
  };
}

export function term(name: SolarTerm): When {
  return (year) => [termDay(termNumberOf(year, name))];
}

export function isInYear(day: number, year: number): boolean {
  return day >= dayNumberOf(year, 1, 1) && day <= dayNumberOf(year, 12, 31);
}

/** Day 0 is the eve of the month. A leap month repeats no festival. */
export function lunar(lunarMonth: number, lunarDay: number): When {
  return (year) =>
    monthsAround(year)
      .filter((month) => month.lunarMonth === lunarMonth && !month.isLeapMonth)
      .map((month) => month.firstDay + lunarDay - 1)
      .filter((day) => isInYear(day, year));
}

export function entriesOf(rules: readonly Rule[], year: number, kind: HolidayKind): Entry[] {
  return rules.flatMap(([name, when, from = FIRST_YEAR, until = LAST_YEAR]) =>
    year >= from && year <= until ? when(year).map((day) => ({ day, name, kind })) : [],
  );
}
