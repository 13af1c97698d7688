import {
  type Branch,
  type Element,
  elementOf,
  elementOn,
  ELEMENTS,
  type Ganzhi,
  type Stem,
} from '../cycle';
import { inCycle, remembered, shared } from '../util';
import { HIDDEN_STEMS, polarityOf, tenGodOf } from './gods';
import { placesOf } from './pillars';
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
type StructureFinding = { readonly structure: Structure } & (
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

const pointsOn = ({ points }: Weighing, element: Element, steps: number): number =>
  inCycle(points, ELEMENTS.indexOf(element) + steps);
const hasElement = (characters: readonly (Stem | Branch)[], element: Element): boolean =>
  characters.some((character) => elementOf(character) === element);

interface Parts {
  readonly dayMaster: Stem;
  readonly own: Element;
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
  return { dayMaster, own: elementOf(dayMaster), stems, branches };
}

/** What the rules can tell from the day master and the month's branch alone. */
interface Season {
  /** The sets of branches that hold the month and would make the day master's element dominant. */
  readonly sets: readonly (readonly Branch[])[];
  /** The stem that the day master combines with, if the month lets them transform. */
  readonly partner: Stem | undefined;
  readonly result: Element;
  /** The month's hidden stems that give the structure if they show, the strongest claim first. */
  readonly revealed: readonly (StructureFinding & { readonly stem: Stem })[];
  readonly otherwise: StructureFinding;
}

function fromMonth(dayMaster: Stem, month: Branch): Pick<Season, 'revealed' | 'otherwise'> {
  const stage = lifeStageOf(dayMaster, month);
  if (stage === '臨官')
    return { revealed: [], otherwise: { structure: '建祿格', rule: 'prosperity' } };
  if (stage === '帝旺') {
    const structure = polarityOf(dayMaster) === 'yang' ? '月刃格' : '月劫格';
    return { revealed: [], otherwise: { structure, rule: 'blade' } };
  }
  const revealed = HIDDEN_STEMS[month]
    .filter((stem) => elementOf(stem) !== elementOf(dayMaster))
    .map((stem) => {
      const structure = `${tenGodOf(dayMaster, stem)}格` as Structure;
      return { structure, rule: 'revealed', stem } as const;
    });
  return { revealed, otherwise: { ...inCycle(revealed, 0), rule: 'unrevealed' } };
}

const seasonsOf = remembered((dayMaster: Stem) => {
  const own = elementOf(dayMaster);
  const sets =
    own === '土'
      ? [EARTH_BRANCHES]
      : Object.entries({ ...RELATION_TABLES.三合, ...RELATION_TABLES.三會 })
          .filter(([, element]) => element === own)
          .map(([set]) => set);
  const [pair, result] = Object.entries(RELATION_TABLES.五合).find(([stems]) =>
    stems.includes(dayMaster),
  ) as [string, Element];
  const partner = pair.replace(dayMaster, '') as Stem;
  return remembered((month: Branch): Season =>
    shared({
      sets: sets.filter((set) => set.includes(month)).map((set) => set.split('') as Branch[]),
      partner: MONTHS_THAT_TRANSFORM[result].includes(month) ? partner : undefined,
      result,
      ...fromMonth(dayMaster, month),
    }),
  );
});

function hasBranch(pillars: Four<Ganzhi>, branch: Branch): boolean {
  return (
    branch === pillars[0].branch ||
    branch === pillars[1].branch ||
    branch === pillars[2].branch ||
    branch === pillars[3]?.branch
  );
}

function dominant(pillars: Four<Ganzhi>, { sets }: Season): StructureFinding | undefined {
  if (sets.length === 0) return undefined;
  const isEarth = elementOf(pillars[2].stem) === '土';
  const set = sets.find((full) =>
    isEarth
      ? pillars.every((pillar) => !pillar || full.includes(pillar.branch))
      : full.every((branch) => hasBranch(pillars, branch)),
  );
  if (!set) return undefined;
  const { own, stems, branches } = partsOf(pillars);
  const outside = branches.filter((branch) => !set.includes(branch));
  if (hasElement([...stems, ...outside], elementOn(own, OFFICER))) return undefined;
  const present = set.filter((branch) => branches.includes(branch)).join('');
  return { structure: DOMINANT[own], rule: 'dominant', branches: present };
}

function overwhelming(pillars: Four<Ganzhi>, weighing: Weighing): StructureFinding | undefined {
  const { own, stems, branches } = partsOf(pillars);
  const all = [...stems, ...branches];
  if (hasElement(all, elementOn(own, OFFICER)) || hasElement(all, elementOn(own, WEALTH))) {
    return undefined;
  }
  const isOwnLarger = pointsOn(weighing, own, 0) >= pointsOn(weighing, own, RESOURCE);
  return { structure: isOwnLarger ? '從旺格' : '從強格', rule: 'overwhelming' };
}

function transformed(pillars: Four<Ganzhi>, season: Season): StructureFinding | undefined {
  const { partner, result } = season;
  if (!partner || (pillars[1].stem !== partner && pillars[3]?.stem !== partner)) return undefined;
  const { dayMaster, own, stems, branches } = partsOf(pillars);
  const rest = stems.filter((stem) => stem !== partner);
  const isSpoilt =
    rest.length < stems.length - 1 ||
    rest.includes(dayMaster) ||
    hasElement([...rest, ...branches], elementOn(result, OFFICER)) ||
    (own !== result && hasElement(branches, own));
  if (isSpoilt) return undefined;
  return { structure: '化氣格', rule: 'transformed', stem: partner, element: result };
}

function ordinary(pillars: Four<Ganzhi>, { revealed, otherwise }: Season): StructureFinding {
  for (let order = 0; order < revealed.length; order += 1) {
    const finding = revealed[order]!;
    const { stem } = finding;
    if (stem === pillars[0].stem || stem === pillars[1].stem || stem === pillars[3]?.stem) {
      return finding;
    }
  }
  return otherwise;
}

/** The first rule that applies. Those for special structures need the hour. */
export function findStructure(pillars: Four<Ganzhi>, weighing: Weighing): StructureFinding {
  const season = seasonsOf(pillars[2].stem)(pillars[1].branch);
  const special =
    pillars[3] &&
    ((weighing.score >= STRENGTH_BANDS.strong && dominant(pillars, season)) ||
      (weighing.score >= OVERWHELMING_SCORE && overwhelming(pillars, weighing)) ||
      transformed(pillars, season));
  return special || ordinary(pillars, season);
}

export function structureReason({ pillars }: ChartCandidate): StructureFinding {
  return findStructure(pillars, weigh(placesOf(pillars)));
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
