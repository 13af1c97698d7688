import { ACTIVITIES, type Activity, almanacWordsFor, type DayAlmanac, isEveryday } from '@/engine';

import { ganzhiName } from './dates';
import { type Translate, wordLists } from './instance';
import { searchKey } from './searchKey';

export interface ActivityMatch {
  activity: Activity;
  label: string;
  /** For an everyday word, the almanac's own words that a search for it looks for. */
  detail?: string;
}

/** Words as one list, or "none". */
export function wordList(t: Translate, words: readonly string[]): string {
  return words.length > 0 ? words.join(t('common.separator')) : t('almanac.none');
}

function activityName(t: Translate, activity: Activity): string {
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

/** English words that people search by, which are in no activity's name. */
const ALSO_KNOWN_AS: Partial<Record<Activity, string>> = {
  結婚: 'marriage marry',
  搬家: 'move house, move home',
  開業: 'open a business, open a shop',
  簽約: 'sign a contract',
  裝修: 'renovate renovation',
  買房: 'buy a home, buy a house',
};

/** The activities that a query names in any of the three languages, everyday words first. */
export function searchActivities(t: Translate, query: string): ActivityMatch[] {
  const wanted = searchKey(query);
  const isNamed = (activity: Activity): boolean =>
    Object.values(wordLists)
      .map((words) => words.almanac.activity[activity])
      .concat(activity, ALSO_KNOWN_AS[activity] ?? [])
      .some((name) => searchKey(name).includes(wanted));

  return ACTIVITIES.filter((activity) =>
    [activity, ...almanacWordsFor(activity)].some(isNamed),
  ).map((activity) => ({
    activity,
    label: activityName(t, activity),
    detail: isEveryday(activity) ? activitiesText(t, almanacWordsFor(activity)) : undefined,
  }));
}
