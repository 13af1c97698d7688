import type { ChosenDay, DayFactor } from '@/engine';
import { factorText, wordList } from '@/i18n/almanac';
import type { Translate } from '@/i18n/instance';

/** Why days were left out, the commonest reason first: `沖媽媽 3 天、歲破 2 天`. */
export function leftOutSummary(
  t: Translate,
  days: readonly ChosenDay[],
  party: readonly string[],
): string {
  const reasonOf = (bar: DayFactor): string =>
    bar.names.includes('沖') || bar.names.includes('正沖')
      ? t('almanac.goodDays.clashesWith', { name: bar.people.map((index) => party[index]).join() })
      : factorText(t, bar, party);
  const counts = new Map<string, number>();
  for (const reason of days.flatMap(({ bars }) => bars.map(reasonOf))) {
    counts.set(reason, (counts.get(reason) ?? 0) + 1);
  }
  return wordList(
    t,
    [...counts]
      .sort(([, one], [, other]) => other - one)
      .map(([reason, count]) => `${reason} ${t('almanac.goodDays.days', { count })}`),
  );
}
