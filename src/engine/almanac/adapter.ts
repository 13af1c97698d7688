/**
 * The almanac's only door to lunar-javascript. Activities and spirits depend on the month's branch
 * and the day's pillar alone, so each of those 720 cells is read once, corrected and kept.
 */
import { LunarUtil } from 'lunar-javascript';

import { clockText } from '../calendar/dates';
import { type Branch, BRANCHES, ganzhiAt, ganzhiText, STEMS } from '../cycle';
import { inCycle, keysOf, remembered, shared, tabulated } from '../util';
import { CORRECTED_CELLS, MISPRINTS } from './corrections';
import {
  ALMANAC_ACTIVITIES,
  type AlmanacActivity,
  BALEFUL_SPIRITS,
  type BalefulSpirit,
  type Caution,
  type Direction,
  DIRECTIONS,
  EVIL_DIRECTIONS,
  type EvilDirection,
  HOUR_SPIRITS,
  type HourSpirit,
  LUCKY_SPIRITS,
  type LuckySpirit,
} from './vocabulary';

export interface DoubleHourLuck {
  readonly branch: Branch;
  readonly lucky: boolean;
  readonly spirit: HourSpirit;
  /** `HH:MM`. 子 starts at 23:00 of the night before. */
  readonly from: string;
  readonly to: string;
}

/** What the month's branch and the day's pillar decide together. */
export interface CellAlmanac {
  readonly suitable: readonly AlmanacActivity[];
  readonly avoid: readonly AlmanacActivity[];
  readonly caution: Caution | null;
  readonly luckySpirits: readonly LuckySpirit[];
  readonly balefulSpirits: readonly BalefulSpirit[];
}

/** What the day's pillar decides alone. */
export interface PillarAlmanac {
  readonly evilDirection: EvilDirection;
  readonly directions: Readonly<Record<'joy' | 'wealth' | 'fortune', Direction>>;
  readonly hours: readonly DoubleHourLuck[];
}

const NOTHING_AT_ALL = '诸事不宜';
const NOTHING_ELSE = '馀事勿取';

/** Reads the library's words as terms, each once. Its placeholders are no terms, so they drop out. */
function reader<Term extends string>(
  table: Readonly<Record<Term, string>>,
  misprints: Readonly<Record<string, NoInfer<Term>>> = {},
): (words: readonly (string | undefined)[]) => Term[] {
  const terms = new Map<string | undefined, Term>(Object.entries(misprints));
  for (const term of keysOf(table)) terms.set(table[term], term);
  return (words) => {
    const found: Term[] = [];
    for (let index = 0; index < words.length; index += 1) {
      const term = terms.get(words[index]);
      if (term && !found.includes(term)) found.push(term);
    }
    return found;
  };
}

const readActivities = reader(ALMANAC_ACTIVITIES, MISPRINTS.activity);
const readLucky = reader(LUCKY_SPIRITS, MISPRINTS.lucky);
const readBaleful = reader(BALEFUL_SPIRITS, MISPRINTS.baleful);
const readHourSpirits = reader(HOUR_SPIRITS);
const readDirections = reader(DIRECTIONS);
const readEvilDirections = reader(EVIL_DIRECTIONS);

const CELLS = 12 * 60;

/** Cells are numbered by the places of the month and the day in the cycle of sixty. */
export function cellOf(monthPlace: number, dayPlace: number): number {
  return (monthPlace % 12) * 60 + dayPlace;
}

function pillarsOf(cell: number): [month: string, day: string] {
  return [ganzhiText(ganzhiAt(Math.floor(cell / 60))), ganzhiText(ganzhiAt(cell))];
}

/** A cell's 宜 alone, which is all that a search needs. */
export const suitableIn = tabulated(CELLS, (cell) => {
  const words = LunarUtil.getDayYi(...pillarsOf(cell));
  return {
    activities: Object.freeze(readActivities(words)),
    forbidsAll: words.includes(NOTHING_AT_ALL),
    forbidsOthers: words.includes(NOTHING_ELSE),
  };
});

type Correction = (typeof CORRECTED_CELLS)[keyof typeof CORRECTED_CELLS];

function corrected<Term extends LuckySpirit | BalefulSpirit>(
  listed: Term[],
  table: Readonly<Record<Term, string>>,
  correction: Correction,
): readonly Term[] {
  if (!correction) return Object.freeze(listed);
  const { drop = [], add = [] } = correction;
  const missing = add.filter((term): term is Term => term in table);
  return Object.freeze(
    [...new Set([...listed, ...missing])].filter((term) => !drop.includes(term)),
  );
}

export const cellAlmanac = tabulated(CELLS, (cell): CellAlmanac => {
  const monthIndex = Math.floor(cell / 60);
  const [month, day] = pillarsOf(cell);
  const { activities, forbidsAll, forbidsOthers } = suitableIn(cell);
  const avoid = LunarUtil.getDayJi(month, day);
  const isLimited = forbidsOthers || avoid.includes(NOTHING_ELSE) || avoid.includes(NOTHING_AT_ALL);
  const isBarred = forbidsAll || (isLimited && activities.length === 0);

  const { stem, branch } = ganzhiAt(cell);
  const correction = CORRECTED_CELLS[`${inCycle(BRANCHES, monthIndex)}月${stem}${branch}`];
  const lucky = readLucky(LunarUtil.getDayJiShen(monthIndex, day));
  const baleful = readBaleful(LunarUtil.getDayXiongSha(monthIndex, day));
  return {
    suitable: activities,
    avoid: Object.freeze(readActivities(avoid)),
    caution: isBarred ? '諸事不宜' : isLimited ? '餘事勿取' : null,
    luckySpirits: corrected(lucky, LUCKY_SPIRITS, correction),
    balefulSpirits: corrected(baleful, BALEFUL_SPIRITS, correction),
  };
});

const hoursOf = remembered((dayBranch: Branch): readonly DoubleHourLuck[] => {
  const spirits = readHourSpirits(LunarUtil.TIAN_SHEN);
  const offset = LunarUtil.ZHI_TIAN_SHEN_OFFSET[dayBranch] ?? 0;
  return shared(
    BRANCHES.map((branch, index) => {
      const spirit = inCycle(spirits, index + offset);
      return {
        branch,
        lucky: LunarUtil.TIAN_SHEN_TYPE[HOUR_SPIRITS[spirit]] === '黄道',
        spirit,
        from: clockText(index * 120 - 60),
        to: clockText(index * 120 + 59),
      };
    }),
  );
});

export const pillarAlmanac = tabulated(60, (dayPlace): PillarAlmanac => {
  const { stem, branch } = ganzhiAt(dayPlace);
  const direction = (trigrams: readonly string[]): Direction => {
    const trigram = inCycle(trigrams, STEMS.indexOf(stem) + 1);
    return inCycle(readDirections([LunarUtil.POSITION_DESC[trigram]]), 0);
  };
  return {
    evilDirection: inCycle(readEvilDirections([LunarUtil.SHA[branch]]), 0),
    directions: Object.freeze({
      joy: direction(LunarUtil.POSITION_XI),
      wealth: direction(LunarUtil.POSITION_CAI),
      fortune: direction(LunarUtil.POSITION_FU_2),
    }),
    hours: hoursOf(branch),
  };
});
