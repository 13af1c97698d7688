import { type Branch, type Element, elementOf, ELEMENTS, type Ganzhi, STEMS } from '../cycle';
import { inCycle, remembered } from '../util';
import { HIDDEN_STEMS } from './gods';
import type { Four } from './types';

export const DAY_MASTER_STRENGTHS = ['strong', 'balanced', 'weak'] as const;
/** An element's state in a month, by how many places it is on from the month's element. */
export const SEASON_STATES = ['旺', '相', '死', '囚', '休'] as const;
// prettier-ignore
export const ELEMENT_KEYS = { 木: 'wood', 火: 'fire', 土: 'earth', 金: 'metal', 水: 'water' } as const;
/** The score is strong from the first, and weak below the second. */
export const STRENGTH_BANDS = { strong: 55, weak: 45 } as const;

export type DayMasterStrength = (typeof DAY_MASTER_STRENGTHS)[number];
export type SeasonState = (typeof SEASON_STATES)[number];
/** Per cent, to one decimal. */
export type ElementStrength = Readonly<Record<(typeof ELEMENT_KEYS)[Element], number>>;

// Shares and factors are in tenths, so that the arithmetic stays in whole numbers.
const STEM_POINTS = 10;
const BRANCH_POINTS = [10, 20, 15, 10];
const HIDDEN_SHARES = [[10], [7, 3], [6, 3, 1]];
const SEASON_FACTORS: Record<SeasonState, number> = { 旺: 12, 相: 11, 休: 10, 囚: 9, 死: 8 };

/** A value for each element, in the order of `ELEMENTS`. */
type Five = [number, number, number, number, number];
type Slot = 0 | 1 | 2 | 3 | 4;

const slotOf = (element: Element): Slot => ELEMENTS.indexOf(element) as Slot;

export function seasonStateOf(element: Element, month: Branch): SeasonState {
  return inCycle(SEASON_STATES, slotOf(element) - slotOf(elementOf(month)));
}

const factorsIn = remembered(
  (month: Branch) =>
    ELEMENTS.map((element) => SEASON_FACTORS[seasonStateOf(element, month)]) as Five,
);

const sharesOf = remembered((branch: Branch): Five => {
  const shares: Five = [0, 0, 0, 0, 0];
  const split = inCycle(HIDDEN_SHARES, HIDDEN_STEMS[branch].length - 1);
  HIDDEN_STEMS[branch].forEach((stem, order) => {
    shares[slotOf(elementOf(stem))] += inCycle(split, order);
  });
  return shares;
});

export interface Weighing {
  /** Each element's points, in the order of `ELEMENTS`. */
  readonly points: Readonly<Five>;
  readonly total: number;
  /** Not rounded. */
  readonly score: number;
}

export function weigh(pillars: Four<Ganzhi>): Weighing {
  const own = slotOf(elementOf(pillars[2].stem));
  const points: Five = [0, 0, 0, 0, 0];
  let roots = 0;
  for (let position = 0; position < pillars.length; position += 1) {
    const pillar = pillars[position];
    if (!pillar) continue;
    const weight = BRANCH_POINTS[position] ?? 0;
    const shares = sharesOf(pillar.branch);
    points[(STEMS.indexOf(pillar.stem) >> 1) as Slot] += STEM_POINTS * 10;
    for (let slot = 0 as Slot; slot < 5; slot += 1) points[slot] += weight * shares[slot];
    roots += weight * shares[own];
  }
  const factors = factorsIn(pillars[1].branch);
  let total = 0;
  for (let slot = 0 as Slot; slot < 5; slot += 1) total += points[slot] *= factors[slot];
  // Roots count twice: a root in a branch outranks a companion stem.
  roots *= factors[own];
  const support = points[own] + points[((own + 4) % 5) as Slot];
  return { points, total, score: (100 * (support + roots)) / (total + roots) };
}

export function elementShares({ points, total }: Weighing): ElementStrength {
  const share = (slot: Slot): number => Math.round((1000 * points[slot]) / total) / 10;
  return { wood: share(0), fire: share(1), earth: share(2), metal: share(3), water: share(4) };
}

export function strengthOf(score: number): DayMasterStrength {
  if (score >= STRENGTH_BANDS.strong) return 'strong';
  return score < STRENGTH_BANDS.weak ? 'weak' : 'balanced';
}
