import { type ChartCandidate, ganzhiText, judgementOf, PILLAR_NAMES } from '@/engine';
import { luckSummary, strengthSummary } from '@/explain/chart';
import { chartCaption } from '@/explain/chart/caption';
import { certaintyText, favourLines } from '@/explain/chart/favourViews';
import { ganzhiName } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { Profile } from '@/types/profile';

/** The strength and the favourable elements, with any doubt about them. */
export function verdictLines(t: Translate, chart: ChartCandidate): string[] {
  const judgement = judgementOf(chart);
  const doubt = judgement.doubt ? [certaintyText(t, judgement)] : [];
  return [strengthSummary(t, chart), ...favourLines(t, judgement), ...doubt];
}

/** A chart as a message: short lines, and no columns that a chat's font would upset. */
export function chartText(t: Translate, chart: ChartCandidate, person?: Profile): string {
  const labelled = (label: string, value: string): string => t('common.labelled', { label, value });
  const { title, lines } = chartCaption(t, chart, person);
  const pillars = PILLAR_NAMES.map((name, index) => {
    const pillar = chart.pillars[index];
    const parts = pillar
      ? [
          ganzhiName(t, pillar),
          t(`terms.tenGod.${pillar.tenGod}`),
          t(`terms.nayin.${pillar.nayin}`),
        ]
      : [t('profile.hourUnknown')];
    return labelled(t(`terms.pillar.${name}`), parts.join(' · '));
  });
  const luck = [
    labelled(t('chart.luck.title'), luckSummary(t, chart)),
    chart.luckPeriods.map(ganzhiText).join(' '),
  ];

  return [[title, ...lines], pillars, verdictLines(t, chart), luck]
    .map((block) => block.join('\n'))
    .join('\n\n');
}
