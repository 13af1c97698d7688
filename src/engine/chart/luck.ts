import { type DateParts, dayNumberOf, daysInMonth, fromDayNumber, type IsoDate } from '../calendar';
import type { Stem } from '../cycle';
import { instantOfTerm, type Moment } from './moment';
import { flowsSeenBy } from './pillars';
import type { ChartCandidate, Flow, Gender, Luck, LuckDirection, LuckPeriod } from './types';

export const LUCK_PERIOD_COUNT = 10;
export const YEARS_A_PERIOD = 10;

// Three days between birth and the 節 stand for one year of life.
const MINUTES_A_YEAR = 4320;
const MINUTES_A_MONTH = 360;
const MINUTES_A_DAY = 12;

export function luckDirection(gender: Gender, yearPlace: number): LuckDirection {
  return (yearPlace % 2 === 0) === (gender === 'M') ? 'forward' : 'backward';
}

function dateAfter(date: DateParts, years: number, months: number, days: number): IsoDate {
  const year = date.year + years;
  const month = date.month + months;
  const day = date.day > 28 ? Math.min(date.day, daysInMonth(year, month)) : date.day;
  return fromDayNumber(dayNumberOf(year, month, day + days));
}

/** `jie` opens the month of birth. */
export function luckOf(moment: Moment, jie: number, direction: LuckDirection): Luck {
  const { date, timing, precision } = moment;
  const isForward = direction === 'forward';
  const term = Math.floor(instantOfTerm(isForward ? jie + 2 : jie) / 60);
  const birth = Math.floor(timing.instant / 60);
  // On a 節's edge, the instant that stands for the birth may lie just across the term.
  const minutes = Math.max(0, isForward ? term - birth : birth - term);
  const years = Math.floor(minutes / MINUTES_A_YEAR);
  const months = Math.floor((minutes % MINUTES_A_YEAR) / MINUTES_A_MONTH);
  const days = Math.floor((minutes % MINUTES_A_MONTH) / MINUTES_A_DAY);
  const startDate = dateAfter(date, years, months, days);
  const isApproximate = precision === 'day' || precision === 'doubleHour';
  return { direction, years, months, days, startDate, isApproximate };
}

export function luckPeriodsOf(
  luck: Luck,
  monthPlace: number,
  dayMaster: Stem,
  count = LUCK_PERIOD_COUNT,
): LuckPeriod[] {
  const flows = flowsSeenBy(dayMaster);
  const step = luck.direction === 'forward' ? 1 : 59;
  const firstYear = +luck.startDate.slice(0, 4);
  const periods = new Array<LuckPeriod>(count);
  for (let n = 0; n < count; n += 1) {
    const { stem, branch, tenGod, branchTenGod } = flows[
      (monthPlace + step * (n + 1)) % 60
    ] as Flow;
    periods[n] = {
      startAge: luck.years + n * YEARS_A_PERIOD,
      startYear: firstYear + n * YEARS_A_PERIOD,
      stem,
      branch,
      tenGod,
      branchTenGod,
    };
  }
  return periods;
}

/** The period that holds a date. There is none before the first begins or after the last ends. */
export function luckPeriodOn(chart: ChartCandidate, date: IsoDate): LuckPeriod | undefined {
  const anniversary = chart.luck.startDate.slice(4);
  return chart.luckPeriods.find(
    ({ startYear }) =>
      date >= `${startYear}${anniversary}` && date < `${startYear + YEARS_A_PERIOD}${anniversary}`,
  );
}
