import type { ChartCandidate } from '@/engine';

import { solarDateText } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

/** The strength and the structure, marked as provisional while the hour is unknown. */
export function strengthSummary(t: Translate, chart: ChartCandidate): string {
  const verdict = `${t(`terms.strength.${chart.dayMasterStrength}`)} · ${t(`terms.structure.${chart.structure}`)}`;
  return chart.isProvisional ? t('chart.strength.provisional', { verdict }) : verdict;
}

/** When the luck periods start, and which way they run. */
export function luckSummary(t: Translate, { luck }: ChartCandidate): string {
  return t(luck.isApproximate ? 'chart.luck.roughStart' : 'chart.luck.start', {
    years: luck.years,
    months: luck.months,
    direction: t(`terms.direction.${luck.direction}`),
  });
}

export function luckKey(
  t: Translate,
  { luck: { isApproximate, startDate } }: ChartCandidate,
): string {
  return t(isApproximate ? 'chart.luck.roughKey' : 'chart.luck.key', {
    startDate: solarDateText(t, startDate),
  });
}
