import { elementOf, type Ganzhi } from '../../cycle';
import { favourOf } from '../judgement/favour';
import { judgementOf } from '../judgement/judge';
import type { Favour } from '../judgement/terms';
import { dayMasterOf, pillarSeenBy } from '../pillars';
import { spiritsCarried } from '../stars/place';
import { type ChartCandidate, FLOW_NAMES, type FlowName, type Pillar } from '../types';
import { effectsOf, type FlowEffect, labelled } from './effects';

/** `even` is a flow that brings both kinds of element, or neither. */
export type FlowTone = 'good' | 'even' | 'demanding';

export interface FlowFavour {
  readonly stem: Favour;
  readonly branch: Favour;
  readonly tone: FlowTone;
}

/** A flow as a column beside the natal pillars. Its `spirits` are the stars that it carries. */
export interface FlowJudgement extends Pillar {
  readonly label: FlowName;
  readonly favour: FlowFavour | null;
  readonly effects: readonly FlowEffect[];
}

export type ChosenFlows = Partial<Record<FlowName, Ganzhi | null>>;

/** Null on a doubtful chart, where no flow is called good or demanding by its elements. */
export function flowFavour(chart: ChartCandidate, flow: Ganzhi): FlowFavour | null {
  const judgement = judgementOf(chart);
  if (judgement.doubt) return null;
  const stem = favourOf(judgement, elementOf(flow.stem));
  const branch = favourOf(judgement, elementOf(flow.branch));
  const helps = stem === 'favourable' || branch === 'favourable';
  const burdens = stem === 'unfavourable' || branch === 'unfavourable';
  return { stem, branch, tone: helps === burdens ? 'even' : helps ? 'good' : 'demanding' };
}

/** Each flow against the natal pillars, and the year against its luck period too. */
export function judgeFlows(chart: ChartCandidate, flows: ChosenFlows): FlowJudgement[] {
  return FLOW_NAMES.flatMap((label) => {
    const flow = flows[label];
    if (!flow) return [];
    return {
      ...pillarSeenBy(dayMasterOf(chart), flow, spiritsCarried(chart, flow)),
      label,
      favour: flowFavour(chart, flow),
      effects: effectsOf(chart, labelled(label, flow), label === 'annual' ? flows.luck : null),
    };
  });
}
