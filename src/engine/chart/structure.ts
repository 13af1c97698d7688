import { type Branch, type Element, elementOf, ELEMENTS, type Ganzhi, type Stem } from '../cycle';
import { inCycle, remembered } from '../util';
import { HIDDEN_STEMS, polarityOf, tenGodOf } from './gods';
import { RELATION_TABLES } from './relations';
import { lifeStageOf } from './stages';
import { STRENGTH_BANDS, weigh, type Weighing } from './strength';
import type { ChartCandidate, Four } from './types';

// prettier-ignore
export const STRUCTURES = [
  '正官格', '七殺格', '正財格', '偏財格', '正印格', '偏印格', '食神格', '傷官格',
  '建祿格', '月刃格', '月劫格',
  '曲直格', '炎上格', '稼穡格', '從革格', '潤下格', '從旺格', '從強格', '化氣格',
] as const;
export const FOLLOWINGS = ['從官殺格', '從財格', '從兒格'] as const;

export type Structure = (typeof STRUCTURES)[number];
export type Following = (typeof FOLLOWINGS)[number];

/** A structure, with the rule that gave it and what that rule found. */
export type StructureFinding = { readonly structure: Structure } & (
  | { readonly rule: 'dominant'; readonly branches: string }
  | { readonly rule: 'overwhelming' | 'prosperity' | 'blade' }
  | { readonly rule: 'transformed'; readonly stem: Stem; readonly element: Element }
  | { readonly rule: 'revealed' | 'unrevealed'; readonly stem: Stem }
);

// prettier-ignore
const DOMINANT: Record<Element, Structure> = {
  木: '曲直格', 火: '炎上格', 土: '稼穡格', 金: '從革格', 水: '潤下格',
};
// prettier-ignore
const MONTHS_THAT_TRANSFORM: Record<Element, string> = {
  木: '寅卯未亥', 火: '巳午戌寅', 土: '辰戌丑未', 金: '申酉丑巳', 水: '亥子辰申',
};
const EARTH_BRANCHES = '辰戌丑未';
const OVERWHELMING_SCORE = 80;
const FOLLOWING_SCORE = 30;

/** How many places on from an element its output, wealth, officer and resource are. */
const OUTPUT = 1;
const WEALTH = 2;
const OFFICER = 3;
const RESOURCE = 4;

const elementOn = (element: Element, steps: number): Element =>
  inCycle(ELEMENTS, ELEMENTS.indexOf(element) + steps);
const pointsOn = ({ points }: Weighing, element: Element, steps: number): number =>
  inCycle(points, ELEMENTS.indexOf(element) + steps);
const hasElement = (characters: readonly (Stem | Branch)[], element: Element): boolean =>
  characters.some((character) => elementOf(character) === element);

const fullSetsOf = remembered((element: Element) =>
  Object.entries({ ...RELATION_TABLES.三合, ...RELATION_TABLES.三會 })
    .filter(([, result]) => result === element)
    .map(([set]) => set),
);

/** What the rules ask about each day master, worked out once. */
const factsOf = remembered((dayMaster: Stem) => {
  const [pair, result] = Object.entries(RELATION_TABLES.五合).find(([stems]) =>
    stems.includes(dayMaster),
  ) as [string, Element];
  return { partner: pair.replace(dayMaster, '') as Stem, result };
});

interface Parts {
  readonly dayMaster: Stem;
  readonly own: Element;
  readonly month: Branch;
  /** The year, month and hour stems. */
  readonly stems: readonly Stem[];
  readonly branches: readonly Branch[];
}

function partsOf(pillars: Four<Ganzhi>): Parts {
  const stems = [pillars[0].stem, pillars[1].stem];
  const branches = [pillars[0].branch, pillars[1].branch, pillars[2].branch];
  if (pillars[3]) {
    stems.push(pillars[3].stem);
    branches.push(pillars[3].branch);
  }
  const dayMaster = pillars[2].stem;
  return { dayMaster, own: elementOf(dayMaster), month: pillars[1].branch, stems, branches };
}

function dominant({ own, month, stems, branches }: Parts): StructureFinding | undefined {
  const set =
    own === '土'
      ? branches.every((branch) => EARTH_BRANCHES.includes(branch)) && EARTH_BRANCHES
      : fullSetsOf(own).find(
          (full) => full.includes(month) && [...full].every((c) => branches.includes(c as Branch)),
        );
  if (!set) return undefined;
  const outside = branches.filter((branch) => !set.includes(branch));
  if (hasElement([...stems, ...outside], elementOn(own, OFFICER))) return undefined;
  const present = [...set].filter((branch) => branches.includes(branch as Branch)).join('');
  return { structure: DOMINANT[own], rule: 'dominant', branches: present };
}

function overwhelming(parts: Parts, weighing: Weighing): StructureFinding | undefined {
  const { own } = parts;
  const all = [...parts.stems, ...parts.branches];
  if (hasElement(all, elementOn(own, OFFICER)) || hasElement(all, elementOn(own, WEALTH))) {
    return undefined;
  }
  const isOwnLarger = pointsOn(weighing, own, 0) >= pointsOn(weighing, own, RESOURCE);
  return { structure: isOwnLarger ? '從旺格' : '從強格', rule: 'overwhelming' };
}

function transformed(parts: Parts): StructureFinding | undefined {
  const { dayMaster, own, month, stems, branches } = parts;
  const { partner, result } = factsOf(dayMaster);
  const isBeside = stems.indexOf(partner) > 0;
  if (!isBeside || !MONTHS_THAT_TRANSFORM[result].includes(month)) return undefined;
  const rest = stems.filter((stem) => stem !== partner);
  const isSpoilt =
    rest.length < stems.length - 1 ||
    rest.includes(dayMaster) ||
    hasElement([...rest, ...branches], elementOn(result, OFFICER)) ||
    (own !== result && hasElement(branches, own));
  if (isSpoilt) return undefined;
  return { structure: '化氣格', rule: 'transformed', stem: partner, element: result };
}

function fromMonth({ dayMaster, own, month, stems }: Parts): StructureFinding {
  const stage = lifeStageOf(dayMaster, month);
  if (stage === '臨官') return { structure: '建祿格', rule: 'prosperity' };
  if (stage === '帝旺') {
    return { structure: polarityOf(dayMaster) === 'yang' ? '月刃格' : '月劫格', rule: 'blade' };
  }
  const candidates = HIDDEN_STEMS[month].filter((hidden) => elementOf(hidden) !== own);
  const revealed = candidates.find((hidden) => stems.includes(hidden));
  const stem = revealed ?? inCycle(candidates, 0);
  const structure = `${tenGodOf(dayMaster, stem)}格` as Structure;
  return { structure, rule: revealed ? 'revealed' : 'unrevealed', stem };
}

/** The first rule that applies. Those for special structures need the hour. */
export function findStructure(pillars: Four<Ganzhi>, weighing: Weighing): StructureFinding {
  const parts = partsOf(pillars);
  const special =
    pillars[3] &&
    ((weighing.score >= STRENGTH_BANDS.strong && dominant(parts)) ||
      (weighing.score >= OVERWHELMING_SCORE && overwhelming(parts, weighing)) ||
      transformed(parts));
  return special || fromMonth(parts);
}

export function structureReason({ pillars }: ChartCandidate): StructureFinding {
  return findStructure(pillars, weigh(pillars));
}

export function findFollowing(pillars: Four<Ganzhi>, weighing: Weighing): Following | null {
  if (!pillars[3] || weighing.score > FOLLOWING_SCORE) return null;
  const { own, stems, branches } = partsOf(pillars);
  const resource = elementOn(own, RESOURCE);
  const supports = (character: Stem | Branch): boolean =>
    elementOf(character) === own || elementOf(character) === resource;
  if (branches.some(supports) || stems.filter(supports).length > 1) return null;
  const rivals = [OFFICER, WEALTH, OUTPUT].map((steps) => pointsOn(weighing, own, steps));
  return inCycle(FOLLOWINGS, rivals.indexOf(Math.max(...rivals)));
}
