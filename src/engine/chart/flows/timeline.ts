/** A life as the luck periods divide it. */
import { dayNumberOf, type IsoDate, isoDate, dateParts, partsOfDay } from '../../calendar';
import { termNumberOf, yearOfJie } from '../../calendar/terms';
import { placeOf } from '../../cycle';
import { LUCK_PERIOD_COUNT, luckPeriodsOf, YEARS_A_PERIOD } from '../luck';
import { dayMasterOf } from '../pillars';
import type { ChartCandidate, LuckPeriod } from '../types';
import { jieOn, natalYearOf } from './flows';

export interface LuckSpan {
  /** Null for the years before the first period, which have 小運. */
  readonly period: LuckPeriod | null;
  /** Null for those years too, which start at birth. It may lie past 2100. */
  readonly start: { readonly date: IsoDate; readonly year: number; readonly month: number } | null;
  /** Every annual flow that it meets, so a year in which the period changes is in both spans. */
  readonly years: readonly number[];
}

export interface FlowPosition {
  /** An index into `luckSpans`. */
  readonly span: number;
  readonly period: LuckPeriod | null;
  readonly year: number;
  /** An index into the year's months: 0 is the month of 立春. */
  readonly month: number;
}

/** The day on which the period of a year starts. */
function startDay({ luck }: ChartCandidate, year: number): number {
  return dayNumberOf(year, Number(luck.startDate.slice(5, 7)), Number(luck.startDate.slice(8)));
}

const flowYearOfDay = (dayNumber: number): number => yearOfJie(jieOn(partsOfDay(dayNumber)));

const yearsFrom = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, n) => first + n);

/** The years before luck starts, the ten periods, and as many more as it takes to hold `today`. */
export function luckSpans(chart: ChartCandidate, today: IsoDate): LuckSpan[] {
  const { luck } = chart;
  const firstYear = chart.luckPeriods[0]!.startYear;
  const reached = Math.floor((dateParts(today).year - firstYear) / YEARS_A_PERIOD) + 1;
  const count = Math.max(LUCK_PERIOD_COUNT, reached);
  const periods = luckPeriodsOf(luck, placeOf(chart.pillars[1]), dayMasterOf(chart), count);
  const natalYear = natalYearOf(chart);
  const yearsUntil = (first: number, nextStartYear: number): number[] =>
    yearsFrom(first, Math.max(first, flowYearOfDay(startDay(chart, nextStartYear) - 1)));

  const spans = periods.map((period): LuckSpan => {
    const day = startDay(chart, period.startYear);
    const parts = partsOfDay(day);
    return {
      period,
      start: { date: isoDate(parts), year: parts.year, month: parts.month },
      years: yearsUntil(flowYearOfDay(day), period.startYear + YEARS_A_PERIOD),
    };
  });
  const startsAtBirth = luck.years + luck.months + luck.days === 0;
  const childhood = { period: null, start: null, years: yearsUntil(natalYear, firstYear) };
  return startsAtBirth ? spans : [childhood, ...spans];
}

/** The period, year and month that hold a date. For one before the year of birth, life's first. */
export function flowsOn(chart: ChartCandidate, date: IsoDate): FlowPosition {
  const spans = luckSpans(chart, date);
  const span = Math.max(0, spans.filter(({ start }) => !start || start.date <= date).length - 1);
  const { period, years } = spans[span]!;
  const jie = Math.max(jieOn(dateParts(date)), termNumberOf(years[0]!, '立春'));
  const year = yearOfJie(jie);
  return { span, period, year, month: (jie - termNumberOf(year, '立春')) / 2 };
}
