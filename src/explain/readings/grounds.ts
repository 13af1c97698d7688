import { type ChartCandidate, chartRelations } from '@/engine';
import type { Translate } from '@/i18n/instance';
import type { Ground } from '@/types/ground';

import { explain, type Explanation, type Topic } from '../chart';

function topicOf(chart: ChartCandidate, ground: Ground): Topic | undefined {
  if ('pillar' in ground) return ground;
  if (ground.kind === 'structure') return { kind: 'structure' };
  if (ground.kind !== 'relation') return undefined;
  const relation = chartRelations(chart).find(
    ({ kind, members }) =>
      kind === ground.relation && members.every(({ label }) => ground.pillars.includes(label)),
  );
  return relation && { kind: 'relation', relation };
}

export function explainGround(
  t: Translate,
  chart: ChartCandidate,
  ground: Ground,
): Explanation | undefined {
  const topic = topicOf(chart, ground);
  return topic && explain(t, chart, topic);
}

export function groundName(
  t: Translate,
  chart: ChartCandidate,
  ground: Ground,
): string | undefined {
  return explainGround(t, chart, ground)?.title;
}
