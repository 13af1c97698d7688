import {
  type Birth,
  type Chart,
  comparePair,
  type IsoDate,
  labelledPillars,
  type PairType,
  type Side,
  spiritNature,
} from '@/engine';
import type { Translate } from '@/i18n/instance';

interface Charted {
  readonly birth: Birth;
  readonly chart: Chart;
}

/** Questions that this chart invites, the best first. */
export function suggestQuestions(t: Translate, today: IsoDate, { chart }: Charted): string[] {
  const stars = labelledPillars(chart).flatMap(({ spirits }) => spirits);
  const star = stars.find((one) => spiritNature(one) !== 'inauspicious');
  const next = chart.luckPeriods.find(({ startYear }) => `${startYear}` > today);
  return [
    t('questions.months'),
    ...(star ? [t('questions.term', { term: t(`terms.spirit.${star}`) })] : []),
    ...(next ? [t('questions.nextLuck', { year: next.startYear })] : []),
    t('questions.talent'),
  ];
}

export function suggestPairQuestions(
  t: Translate,
  today: IsoDate,
  { type, a, b }: { type: PairType } & Record<Side, Charted>,
): string[] {
  return [
    t('questions.pair.score', { score: comparePair(a.chart, b.chart, type).score }),
    t('questions.pair.challenges'),
    t('questions.pair.advice'),
    t('questions.pair.nextYear'),
  ];
}
