import { type DayMark, GOOD_MARKS } from './marks';
import { AGREEMENTS } from './zodiac';

/** 正沖 is with the very pillar of the year of birth, 沖 with its animal, 次沖 with a second animal. */
export const DAY_TIES = ['正沖', '沖', '次沖', ...AGREEMENTS] as const;

export type DayTie = (typeof DAY_TIES)[number];

export type DayFactorName =
  | DayMark
  | DayTie
  | ('回頭貢殺' | '三殺' | '刑' | '害' | '沖日柱')
  | ('五不遇' | '沖月' | '沖年')
  | ('列忌' | '未列宜');

/** One thing that counts for or against a day or an hour. */
export interface DayFactor {
  /** Several where they count only once between them. */
  readonly names: readonly DayFactorName[];
  /** Whom it concerns, by their places in the party. Empty where it holds for anyone. */
  readonly people: readonly number[];
}

export interface Weighed {
  readonly cautions: readonly DayFactor[];
  readonly merits: readonly DayFactor[];
}

const MERITS: readonly DayFactorName[] = [...GOOD_MARKS, ...AGREEMENTS];

export function isMerit(name: DayFactorName): boolean {
  return MERITS.includes(name);
}

const ANYONE = Object.freeze([]);

/** One factor for all the names, or none where there are none. */
export function asOne(names: DayFactorName[], people: readonly number[] = ANYONE): DayFactor[] {
  return names.length > 0 ? [{ names, people }] : [];
}

export function oneEach(names: DayFactorName[], people: readonly number[] = ANYONE): DayFactor[] {
  return names.map((name) => ({ names: [name], people }));
}

/** Fewest cautions, then most merits. */
export function betterFirst(one: Weighed, other: Weighed): number {
  return one.cautions.length - other.cautions.length || other.merits.length - one.merits.length;
}
