import type { Cell } from '@/components/PillarTable/columns';
import type { FlowJudgement, PillarName } from '@/engine';
import type { Topic } from '@/explain/chart';

/** What a tap in a natal pillar's column, or a flow's, asks about. */
export function cellTopic(pillar: PillarName | FlowJudgement, cell: Cell): Topic {
  if (cell.kind !== 'pillar') return { ...cell, pillar };
  return typeof pillar === 'string'
    ? { kind: 'heading', heading: pillar }
    : { kind: 'flow', flow: pillar };
}
