import { type Birth, type ChartCandidate, precisionOf } from '@/engine';

import { monthName, solarDateText } from '@/i18n/dates';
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

/** When luck starts: to the day only for a birth that is known to the minute. */
export function luckKey(t: Translate, { luck, pillars }: ChartCandidate, birth?: Birth): string {
  if (birth && precisionOf(birth) === 'minute') {
    return t('explain.flows.luck.exact', { date: solarDateText(t, luck.startDate) });
  }
  return t(`explain.flows.luck.${pillars[3] ? 'rough' : 'noHour'}`, {
    year: luck.startDate.slice(0, 4),
    month: monthName(t, Number(luck.startDate.slice(5, 7))),
  });
}
