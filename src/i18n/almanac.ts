import {
  type Activity,
  type BirthYear,
  type BirthYears,
  dateParts,
  type DayAlmanac,
  type DayFactor,
  type IsoDate,
  printedDay,
} from '@/engine';

import { ganzhiName, monthName } from './dates';
import type { Translate } from './instance';

/** Words as one list, or "none". */
export function wordList(t: Translate, words: readonly string[]): string {
  return words.length > 0 ? words.join(t('common.separator')) : t('almanac.none');
}

export function monthDayText(t: Translate, date: IsoDate): string {
  const { month, day } = dateParts(date);
  return t('almanac.monthDay', { month: monthName(t, month), day });
}

export function activityName(t: Translate, activity: Activity): string {
  return t(`almanac.activity.${activity}`);
}

export function activitiesText(t: Translate, activities: readonly Activity[]): string {
  return wordList(
    t,
    activities.map((activity) => activityName(t, activity)),
  );
}

/** A day's 忌. Where only a caution stands in place of the list, it says what that covers. */
export function avoidText(t: Translate, { avoid, caution }: DayAlmanac): string {
  return avoid.length === 0 && caution
    ? t(`almanac.avoidAll.${caution}`)
    : activitiesText(t, avoid);
}

function clashWords(t: Translate, day: DayAlmanac): { animal: string; pillar: string } {
  return { animal: t(`cycle.animal.${day.clash}`), pillar: ganzhiName(t, day.clashPillar) };
}

/** The clash alone, to stand beside its label. */
export function clashName(t: Translate, day: DayAlmanac): string {
  return t('almanac.clash', clashWords(t, day));
}

/** The clash and the evil direction together: `沖狗（戊戌）煞南`. */
export function clashText(t: Translate, day: DayAlmanac): string {
  const direction = t(`almanac.evilDirection.${day.evilDirection}`);
  return t('almanac.clashAndEvil', { ...clashWords(t, day), direction });
}

/** What follows the clashed animal: `10、70 歲 · 煞南`. */
export function clashDetail(t: Translate, day: DayAlmanac): string {
  const [young, old] = printedDay(day.date).clashedAges;
  const direction = t(`almanac.evilDirection.${day.evilDirection}`);
  return `${t('almanac.day.ages', { young, old })} · ${t('almanac.day.evil', { direction })}`;
}

/** A merit or caution, after whom it concerns: `媽媽 · 三合`. `party` holds the people's names. */
export function factorText(
  t: Translate,
  { names, people }: DayFactor,
  party: readonly string[],
): string {
  const what = wordList(
    t,
    names.map((name) => t(`almanac.factor.${name}`)),
  );
  const who = party.filter((_, index) => people.includes(index));
  return who.length > 0 ? `${wordList(t, who)} · ${what}` : what;
}

/** One of a person's animals. Where there are two, it says by which count. */
export function animalText(t: Translate, { animal, by }: BirthYear, all: BirthYears): string {
  const slots = { animal: t(`cycle.animal.${animal}`) };
  return all.length > 1 ? t(`almanac.taiSui.by.${by}`, slots) : t('almanac.taiSui.animal', slots);
}

export function animalsText(t: Translate, years: BirthYears): string {
  return wordList(
    t,
    years.map((year) => animalText(t, year, years)),
  );
}
