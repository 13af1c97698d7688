import { dateParts, type Matter, MATTERS } from '@/engine';
import type { Passage } from '@/types/contract';

import {
  comingMonths,
  comingYears,
  monthPeriod,
  type Period,
  yearPeriod,
  YEARS_SEARCHED,
} from '../../../findings/periods';
import { birthYear, type Subject } from '../../../findings/subject';
import { type Area, countFrom, type Question } from '../../../questions';

/** The answer itself, then its grounds, then one thing to do. */
export interface Answer {
  readonly lead: readonly Passage[];
  readonly grounds: readonly Passage[];
  readonly step?: Passage;
}

/** Up to this many periods are told one by one. Of more, only those that stand out are named. */
export const MOST_TOLD = 3;
const MOST_YEARS = 10;

/** What the engine times an area by. Health and life in general go by the elements alone. */
export function matterOf(area: Area): Matter | undefined {
  return MATTERS.find((matter) => matter === (area === 'travel' ? 'move' : area));
}

export function asksWhen({ kind }: Question): boolean {
  return kind === 'when' || kind === 'month' || kind === 'day';
}

/** The periods that a question is about: those it names, or else those it would have searched. */
export function periodsAsked(subject: Subject, party: Subject[], question: Question): Period[] {
  const { ages, years, days } = question.times;
  const months = [...question.times.months, ...days.slice(0, 1).map(dateParts)];
  const inMonths = (list: typeof months): Period[] =>
    list.map((month) => monthPeriod(subject, month));
  const inYears = (list: typeof years): Period[] => list.map((year) => yearPeriod(subject, year));
  if (months.length > 0) return inMonths(months);
  const [year, second] = years;
  if (asksWhen(question) && year && !second) {
    const now = dateParts(subject.today);
    // January belongs to the year before, and a month gone by is no use.
    const first = year === now.year ? Math.max(2, now.month) : 2;
    return inMonths(countFrom(first, 13 - first).map((month) => ({ year, month })));
  }
  if (year) return inYears(years);
  if (ages && party.length === 1) {
    return inYears(
      countFrom(birthYear(subject) + ages[0], Math.min(MOST_YEARS, ages[1] - ages[0] + 1)),
    );
  }
  if (question.kind === 'when') return inYears(comingYears(party, YEARS_SEARCHED));
  return asksWhen(question) ? inMonths(comingMonths(party)) : inYears(comingYears(party, 1));
}

export function isPast({ today }: Subject, { year, month = 12 }: Period): boolean {
  const now = dateParts(today);
  return year < now.year || (year === now.year && month < now.month);
}

/** "Yes" and "no" are kept from what a chart must not seem to settle. */
export function takesStance({ kind, limit, angles }: Question, area: Area): boolean {
  return (
    kind === 'whether' &&
    !limit &&
    !angles.includes('feared') &&
    !['health', 'children', 'fortune'].includes(area)
  );
}
