/** Every number behind a pair's score. No classical book gives any, so these are the app's own. */
import type { Favour, PillarName, RelationKind, Spirit } from '../chart';

export const PAIR_TYPES = ['friend', 'love', 'business', 'family'] as const;

export type PairType = (typeof PAIR_TYPES)[number];

/** A column for each type, in the order of `PAIR_TYPES`. */
export type Row = readonly [friend: number, love: number, business: number, family: number];

/** The score before anything is added. It gives every type about the same mean. */
export const BASE: Row = [58, 58, 58, 58];

// prettier-ignore
export const DAY_MASTER_POINTS = {
  combine:  [  8,  12,   8,   8],
  feeds:    [  6,   6,   6,   8],
  same:     [  8,   3,   3,   5],
  controls: [ -3,  -3,  -2,  -4],
  clash:    [ -7,  -8,  -8,  -7],
} as const satisfies Record<string, Row>;

/** Between the nayin of the two year pillars. */
// prettier-ignore
export const NAYIN_POINTS = {
  feeds:    [  2,   4,   2,   4],
  same:     [  2,   2,   2,   2],
  controls: [ -2,  -3,  -2,  -3],
} as const satisfies Record<string, Row>;

/** What one person's largest element is to the other. Counted in both directions. */
// prettier-ignore
export const COMPLEMENT_POINTS: Record<Favour, Row> = {
  favourable:   [  5,   5,   7,   4],
  neutral:      [  0,   0,   0,   0],
  unfavourable: [ -3,  -3,  -4,  -2],
};

/** A relation at full weight. Harmony and friction about cancel, so more pillars is no gain. */
// prettier-ignore
export const RELATION_POINTS: Record<RelationKind, number> = {
  五合:   5, 六合: 12, 三合:  9, 半合:  7, 三會:  6,
  相沖:  -4, 六沖: -12, 三刑: -8, 相刑: -5, 自刑: -4, 六害: -5, 六破: -2,
};

/** How much each pillar counts, in tenths. A relation takes the mean of its members'. */
// prettier-ignore
export const PILLAR_TENTHS: Record<PillarName, Row> = {
  year:  [  6,   6,   4,  10],
  month: [  8,   5,  10,   7],
  day:   [  9,  12,   9,   8],
  hour:  [  3,   3,   3,   4],
};

/** A relation between unlike pillars, such as a year and a day, counts for this much. */
export const ACROSS_PILLARS = 0.5;

/** A star of one person that the other's year or day pillar carries. Once in each direction. */
// prettier-ignore
export const STAR_POINTS = {
  天乙貴人: [  4,   3,   4,   4],
  祿神:     [  2,   2,   4,   2],
  文昌貴人: [  2,   1,   2,   2],
  紅鸞:     [  0,   4,   0,   0],
  天喜:     [  2,   3,   0,   3],
  桃花:     [  0,   2,   0,   0],
  將星:     [  0,   0,   2,   0],
  羊刃:     [ -2,  -2,  -3,  -2],
  劫煞:     [ -1,   0,  -3,   0],
  孤辰:     [  0,  -2,   0,  -2],
  寡宿:     [  0,  -2,   0,  -2],
} as const satisfies Partial<Record<Spirit, Row>>;

export type GiftStar = keyof typeof STAR_POINTS;
