import type { Chart, ChartCandidate, TermSide } from '@/engine';
import { ganzhiName } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

export interface Candidate {
  chart: ChartCandidate;
  side: TermSide;
  /** "Before 10:14". */
  when: string;
  /** Its year and month pillars. */
  pillars: string[];
  /** Both of those, for a sentence. */
  name: string;
}

function candidateOf(t: Translate, chart: ChartCandidate | undefined): Candidate | undefined {
  const doubt = chart?.notes.find(({ kind }) => kind === 'termUncertain');
  if (!chart || !doubt || !('side' in doubt)) return undefined;
  const when = t(`chart.candidate.${doubt.side}`, { time: doubt.time });
  const pillars = [chart.pillars[0], chart.pillars[1]].map((pillar) => ganzhiName(t, pillar));
  const name = t('chart.candidate.name', { when, pillars: pillars.join(' ') });
  return { chart, side: doubt.side, when, pillars, name };
}

/** The two charts of a birth that may lie on either side of a 節. A settled birth has none. */
export function candidatesOf(
  t: Translate,
  chart: Chart,
): { likelier: Candidate; other: Candidate } | undefined {
  const likelier = candidateOf(t, chart);
  const other = candidateOf(t, chart.alternative);
  return likelier && other && { likelier, other };
}
