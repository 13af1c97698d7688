import { animalOf, ganzhiAt, inCycle, type LunarDate, type SolarTerm, yearPlace } from '@/engine';

import { eraYear, ganzhiName, lunarMonthName, monthName } from './dates';
import { type Translate, wordLists } from './instance';

export function monthTitle(t: Translate, year: number, month: number): string {
  return t('calendar.month', { year, month: monthName(t, month) });
}

/** The lunar year's name and animal, and in Taiwan the 民國 year. */
export function yearSubtitle(t: Translate, year: number, lunarYear: number): string {
  const ganzhi = ganzhiAt(yearPlace(lunarYear));
  const animal = t(`cycle.animal.${animalOf(ganzhi.branch)}`);
  const named = t('calendar.year', { ganzhi: ganzhiName(t, ganzhi), animal });
  const era = eraYear(t, year);
  return era ? `${named} · ${t('calendar.era', { era })}` : named;
}

/** The lunar months in which a run of days begins and ends. */
export function lunarSpanText(t: Translate, days: readonly LunarDate[]): string {
  const names = [inCycle(days, 0), inCycle(days, -1)].map((day) =>
    lunarMonthName(t, day.lunarMonth, day.isLeapMonth),
  );
  return t('calendar.lunar', { date: [...new Set(names)].join(' – ') });
}

/** Sunday is 0. */
export function weekdayInFull(t: Translate, weekday: number): string {
  return inCycle(t('calendar.weekdays').split('|'), weekday);
}

/** A lunar month's name in the cell of its first day. */
export function cellMonthText(t: Translate, lunarMonth: number, isLeapMonth: boolean): string {
  const month = inCycle(t('calendar.cellMonths').split('|'), lunarMonth - 1);
  return isLeapMonth ? t('cycle.leapMonth', { month }) : month;
}

const SHORTENED_TERMS = wordLists['zh-Hant'].calendar.cellTerm;

function isShortened(term: SolarTerm): term is keyof typeof SHORTENED_TERMS {
  return term in SHORTENED_TERMS;
}

export function cellTermText(t: Translate, term: SolarTerm): string {
  return isShortened(term) ? t(`calendar.cellTerm.${term}`) : t(`cycle.solarTerm.${term}`);
}
