import {
  annualFlow,
  dateParts,
  type Flow,
  type FlowName,
  type LuckPeriod,
  monthlyFlows,
  YEARS_A_PERIOD,
} from '@/engine';
import { monthName } from '@/i18n/dates';
import type { Passage } from '@/types/contract';

import { countFrom, type Month, monthAt } from '../questions';
import { birthYear, type Subject } from './subject';
import { say, type Voice } from './voice';

/** How many years a trend tells one by one, and how many a card or an answer picks the best from. */
export const YEARS_TOLD = 3;
export const YEARS_SEARCHED = 6;

/** A luck period, a year or a month, as one chart sees it. `year` and `month` are the calendar's. */
export interface Period extends Flow {
  readonly label: FlowName;
  readonly year: number;
  readonly month?: number;
}

export function yearPeriod({ chart }: Subject, year: number): Period {
  return { ...annualFlow(chart, year), label: 'annual' };
}

/** The month that the 節 of a calendar month opens. January's closes the year before. */
export function monthPeriod({ chart }: Subject, { year, month }: Month): Period {
  const fromSpring = monthAt(year, month - 1);
  const flow = monthlyFlows(chart, fromSpring.year)[fromSpring.month - 1]!;
  return { ...flow, label: 'monthly', year, month };
}

export function luckPeriod(period: LuckPeriod): Period {
  return { ...period, label: 'luck', year: period.startYear };
}

/** From this calendar year, or from the first that everyone has been born for. */
export function comingYears(subjects: Subject[], count: number): number[] {
  const starts = subjects.flatMap((one) => [dateParts(one.today).year, birthYear(one)]);
  return countFrom(Math.max(...starts), count);
}

export function comingMonths(subjects: Subject[]): Month[] {
  const dates = subjects.flatMap(({ today, birth }) => [today, birth.birthSolar]);
  const { year, month } = dateParts(dates.reduce((x, y) => (x > y ? x : y)));
  return countFrom(month, 12).map((each) => monthAt(year, each));
}

/** Several periods as one phrase. Months of one year say it once. */
export function periodNames(voice: Voice, periods: readonly Period[]): Passage {
  const words = voice.words.period;
  const names = periods.map((period, index) => {
    const { label, year } = period;
    const ganzhi = voice.ganzhi(period);
    if (label === 'luck') return say(words.luck, { ganzhi, from: year, to: year + YEARS_A_PERIOD });
    if (label === 'annual')
      return say(periods[index + 1] ? words.earlierYear : words.year, { ganzhi, year });
    const months = periods
      .filter((other) => other.year === year)
      .map((other) =>
        say(words.month, { ganzhi: voice.ganzhi(other), month: monthName(voice.t, other.month!) }),
      );
    return say(words.months, { year, months: voice.list(months) });
  });
  return voice.list(names);
}

export function rangeName(voice: Voice, periods: readonly Period[]): Passage {
  return say(voice.words.period.range, {
    first: periodNames(voice, periods.slice(0, 1)).plain,
    last: periodNames(voice, periods.slice(-1)).plain,
  });
}
