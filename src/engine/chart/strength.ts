import {
  type Branch,
  BRANCHES,
  type Element,
  elementOf,
  ELEMENTS,
  elementSteps,
  ganzhiAt,
} from '../cycle';
import { inCycle, tabulated } from '../util';
import { HIDDEN_STEMS } from './gods';
import type { Four } from './types';

export const DAY_MASTER_STRENGTHS = ['strong', 'balanced', 'weak'] as const;
/** An element's state in a month, by how many places it is on from the month's element. */
const SEASON_STATES = ['旺', '相', '死', '囚', '休'] as const;
// prettier-ignore
export const ELEMENT_KEYS = { 木: 'wood', 火: 'fire', 土: 'earth', 金: 'metal', 水: 'water' } as const;
/** The score is strong from the first, and weak below the second. */
export const STRENGTH_BANDS = { strong: 55, weak: 45 } as const;

export type DayMasterStrength = (typeof DAY_MASTER_STRENGTHS)[number];
type SeasonState = (typeof SEASON_STATES)[number];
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

export function seasonStateOf(element: Element, month: Branch): SeasonState {
  return inCycle(SEASON_STATES, elementSteps(elementOf(month), element));
}

const factorsIn = tabulated(BRANCHES.length, (month) => {
  const states = ELEMENTS.map((element) => seasonStateOf(element, inCycle(BRANCHES, month)));
  return states.map((state) => SEASON_FACTORS[state]) as Five;
});

/** What one pillar gives to each element, before the season counts. */
interface PillarPoints {
  readonly ofBranch: Five;
  readonly withStem: Five;
}

function pointsByPlace(branchPoints: number): (place: number) => PillarPoints {
  return tabulated(60, (place) => {
    const { stem, branch } = ganzhiAt(place);
    const shares = inCycle(HIDDEN_SHARES, HIDDEN_STEMS[branch].length - 1);
    const ofBranch: Five = [0, 0, 0, 0, 0];
    HIDDEN_STEMS[branch].forEach((hidden, order) => {
      ofBranch[slotOf(elementOf(hidden))] += branchPoints * inCycle(shares, order);
    });
    const withStem = ofBranch.slice() as Five;
    withStem[slotOf(elementOf(stem))] += STEM_POINTS * 10;
    return { ofBranch, withStem };
  });
}

const yearPoints = pointsByPlace(BRANCH_POINTS.year);
const monthPoints = pointsByPlace(BRANCH_POINTS.month);
const dayPoints = pointsByPlace(BRANCH_POINTS.day);
const hourPoints = pointsByPlace(BRANCH_POINTS.hour);
const NO_POINTS: PillarPoints = { ofBranch: [0, 0, 0, 0, 0], withStem: [0, 0, 0, 0, 0] };

export interface Weighing {
  /** Each element's points, in the order of `ELEMENTS`. */
  readonly points: Readonly<Five>;
  readonly total: number;
  /** Not rounded. */
  readonly score: number;
}

export function weigh(places: Four<number>): Weighing {
  const year = yearPoints(places[0]);
  const month = monthPoints(places[1]);
  const day = dayPoints(places[2]);
  const hour = places[3] === null ? NO_POINTS : hourPoints(places[3]);
  const factors = factorsIn(places[1] % 12);
  const points: Five = [0, 0, 0, 0, 0];
  let total = 0;
  for (let slot = 0 as Slot; slot < 5; slot += 1) {
    total += points[slot] =
      factors[slot] *
      (year.withStem[slot] + month.withStem[slot] + day.withStem[slot] + hour.withStem[slot]);
  }
  // Each element has two stems.
  const own = ((places[2] % 10) >> 1) as Slot;
  const roots =
    factors[own] *
    (year.ofBranch[own] + month.ofBranch[own] + day.ofBranch[own] + hour.ofBranch[own]);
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
