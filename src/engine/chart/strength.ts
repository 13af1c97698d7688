import {
  type Branch,
  BRANCHES,
  type Element,
  elementOf,
  ELEMENTS,
  type Ganzhi,
  type Stem,
  STEMS,
} from '../cycle';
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
const BRANCH_POINTS = { year: 10, month: 20, day: 15, hour: 10 };
const HIDDEN_SHARES = [[10], [7, 3], [6, 3, 1]];
const SEASON_FACTORS: Record<SeasonState, number> = { 旺: 12, 相: 11, 休: 10, 囚: 9, 死: 8 };

/** A value for each element, in the order of `ELEMENTS`. */
type Five = [number, number, number, number, number];
type Slot = 0 | 1 | 2 | 3 | 4;

const slotOf = (element: Element): Slot => ELEMENTS.indexOf(element) as Slot;
const STEM_SLOTS = Object.fromEntries(
  STEMS.map((stem) => [stem, slotOf(elementOf(stem))]),
) as Record<Stem, Slot>;

export function seasonStateOf(element: Element, month: Branch): SeasonState {
  return inCycle(SEASON_STATES, slotOf(element) - slotOf(elementOf(month)));
}

const factorsIn = remembered(
  (month: Branch) =>
    ELEMENTS.map((element) => SEASON_FACTORS[seasonStateOf(element, month)]) as Five,
);

/** Each branch's hidden stems, as the share that each element has of it. */
const SHARES = Object.fromEntries(
  BRANCHES.map((branch) => {
    const shares: Five = [0, 0, 0, 0, 0];
    const split = inCycle(HIDDEN_SHARES, HIDDEN_STEMS[branch].length - 1);
    HIDDEN_STEMS[branch].forEach((stem, order) => {
      shares[STEM_SLOTS[stem]] += inCycle(split, order);
    });
    return [branch, shares];
  }),
) as Record<Branch, Five>;
const NO_SHARES: Five = [0, 0, 0, 0, 0];

export interface Weighing {
  /** Each element's points, in the order of `ELEMENTS`. */
  readonly points: Readonly<Five>;
  readonly total: number;
  /** Not rounded. */
  readonly score: number;
}

export function weigh(pillars: Four<Ganzhi>): Weighing {
  const year = SHARES[pillars[0].branch];
  const month = SHARES[pillars[1].branch];
  const day = SHARES[pillars[2].branch];
  const hour = pillars[3] ? SHARES[pillars[3].branch] : NO_SHARES;
  const points: Five = [0, 0, 0, 0, 0];
  for (let slot = 0 as Slot; slot < 5; slot += 1) {
    points[slot] =
      BRANCH_POINTS.year * year[slot] +
      BRANCH_POINTS.month * month[slot] +
      BRANCH_POINTS.day * day[slot] +
      BRANCH_POINTS.hour * hour[slot];
  }
  const own = STEM_SLOTS[pillars[2].stem];
  const factors = factorsIn(pillars[1].branch);
  const roots = points[own] * factors[own];
  for (let position = 0; position < 4; position += 1) {
    const pillar = pillars[position];
    if (pillar) points[STEM_SLOTS[pillar.stem]] += STEM_POINTS * 10;
  }
  let total = 0;
  for (let slot = 0 as Slot; slot < 5; slot += 1) total += points[slot] *= factors[slot];
  const support = points[own] + points[((own + 4) % 5) as Slot];
  // Roots count twice: a root in a branch outranks a companion stem.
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
