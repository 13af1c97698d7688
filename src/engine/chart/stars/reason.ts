import { ganzhiText } from '../../cycle';
import { keysOf } from '../../util';
import { type ChartCandidate, PILLAR_NAMES, type PillarName } from '../types';
import { BASES, cellsFor, type StarCell } from './lookup';
import type { Spirit } from './register';
import { THREE_WONDERS } from './tables';

export type SpiritReason =
  | (StarCell & { /** The target that the pillar has. */ readonly matched: string })
  | { readonly basis: 'stems'; readonly stems: string };

/** The table cell that puts a star on a pillar, or undefined if the star is not there. */
export function spiritReason(
  chart: ChartCandidate,
  name: PillarName,
  spirit: Spirit,
): SpiritReason | undefined {
  const pillar = chart.pillars[PILLAR_NAMES.indexOf(name)];
  if (!pillar?.spirits.includes(spirit)) return undefined;
  for (const basis of keysOf(BASES)) {
    const rule = BASES[basis];
    const source = chart.pillars[PILLAR_NAMES.indexOf(rule.pillar)];
    if (!source || (rule.skipsOwnPillar && rule.pillar === name)) continue;
    for (const cell of cellsFor(basis, rule.key(source), chart.luck.direction)) {
      const matched = cell.targets.find((target) => ganzhiText(pillar).includes(target));
      if (cell.spirit === spirit && matched) return { ...cell, matched };
    }
  }
  const row = chart.pillars.map((each) => each?.stem ?? '').join('');
  const stems = spirit === '三奇貴人' && THREE_WONDERS.find((run) => row.includes(run));
  return stems ? { basis: 'stems', stems } : undefined;
}
