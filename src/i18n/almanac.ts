import type { Activity, DayAlmanac } from '@/engine';

import { ganzhiName } from './dates';
import type { Translate } from './instance';

/** Words as one list, or "none". */
export function wordList(t: Translate, words: readonly string[]): string {
  return words.length > 0 ? words.join(t('common.separator')) : t('almanac.none');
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
