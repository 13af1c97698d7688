/** The one evaluator of the star tables. It gives each star with the cell that placed it. */
import { type Ganzhi, ganzhiAt, ganzhiText, placeOf, SIXTY } from '../../cycle';
import { keysOf, remembered, shared, tabulated } from '../../util';
import { placesOf } from '../pillars';
import {
  type ChartCandidate,
  type Four,
  type LuckDirection,
  PILLAR_NAMES,
  type PillarName,
} from '../types';
import { BASES, cellsFor, type StarCell } from './lookup';
import { REGISTER, type Spirit, SPIRITS, type StarsOfChart } from './register';
import { type StarBasis, THREE_WONDERS, TRUE_FORMS } from './tables';

export type SpiritReason =
  | (StarCell & { /** The target that the pillar has. */ readonly matched: string })
  | { readonly basis: 'stems'; readonly stems: string };

/** A pillar of the chart, or one from outside it: a flow, or a partner's. */
type Position = PillarName | 'outside';

interface Star {
  readonly spirit: Spirit;
  readonly reason: SpiritReason;
  /** Its place in the register. */
  readonly order: number;
  readonly landsOn: readonly Position[];
}

/** The stars that each of the sixty pillars would get. */
type Index = readonly (readonly Star[])[];

function starOf(spirit: Spirit, reason: SpiritReason, except?: PillarName): Star {
  const { on } = REGISTER[spirit];
  const landsOn: Position[] = PILLAR_NAMES.filter(
    (name, n) => name !== except && on.includes('YMDH'.charAt(n)),
  );
  // An outside pillar takes every star but those of the day and the hour alone.
  if (on.includes('M')) landsOn.push('outside');
  return { spirit, reason: shared(reason), order: SPIRITS.indexOf(spirit), landsOn };
}

const placesWith = remembered((target: string) =>
  SIXTY.filter((pillar) => ganzhiText(pillar).includes(target)).map(placeOf),
);

function indexOf(basis: StarBasis, key: string, direction: LuckDirection): Index {
  const { pillar, skipsOwnPillar } = BASES[basis];
  const index = SIXTY.map((): Star[] => []);
  for (const cell of cellsFor(basis, key, direction)) {
    const replaced = TRUE_FORMS[cell.spirit];
    for (const matched of cell.targets) {
      const star = starOf(cell.spirit, { ...cell, matched }, skipsOwnPillar && pillar);
      for (const place of placesWith(matched)) {
        index[place] = [...index[place]!.filter(({ spirit }) => spirit !== replaced), star];
      }
    }
  }
  return index;
}

/** For each basis: the pillar that it reads, and the index for each pillar that may stand there. */
const lookupsFor = remembered((direction: LuckDirection) =>
  keysOf(BASES).map((basis) => {
    const byKey = remembered((key: string) => indexOf(basis, key, direction));
    return {
      from: PILLAR_NAMES.indexOf(BASES[basis].pillar),
      indexAt: tabulated(SIXTY.length, (place) => byKey(BASES[basis].key(ganzhiAt(place)))),
    };
  }),
);

const WONDERS = THREE_WONDERS.map((stems) => ({
  run: [...stems],
  star: starOf('三奇貴人', { basis: 'stems', stems }),
}));

function threeWonders(places: Four<number>): Star | undefined {
  const stems = places.map((place) => place !== null && ganzhiAt(place).stem);
  const startsAt = (run: string[], first: number): boolean =>
    run.every((stem, n) => stem === stems[first + n]);
  return WONDERS.find(({ run }) => startsAt(run, 0) || startsAt(run, 1))?.star;
}

/** Keeps the register's order, and the first reason found for a star. */
function add(stars: Star[], star: Star): void {
  if (stars.some(({ order }) => order === star.order)) return;
  let at = stars.length;
  for (; at > 0 && stars[at - 1]!.order > star.order; at -= 1) stars[at] = stars[at - 1]!;
  stars[at] = star;
}

/** The stars that the chart at `places` gives to the pillar `place`, standing at `position`. */
function evaluate(
  places: Four<number>,
  direction: LuckDirection,
  position: Position,
  place: number | null,
): Star[] {
  const stars: Star[] = [];
  if (place === null) return stars;
  for (const { from, indexAt } of lookupsFor(direction)) {
    const source = places[from] ?? null;
    if (source === null) continue;
    for (const star of indexAt(source)[place]!) {
      if (star.landsOn.includes(position)) add(stars, star);
    }
  }
  const wonders = position === 'day' && threeWonders(places);
  if (wonders) add(stars, wonders);
  return stars;
}

const spiritOf = ({ spirit }: Star): Spirit => spirit;

export function starsOn(places: Four<number>, direction: LuckDirection): StarsOfChart {
  const on = (n: 0 | 1 | 2 | 3): Spirit[] =>
    evaluate(places, direction, PILLAR_NAMES[n], places[n]).map(spiritOf);
  return [on(0), on(1), on(2), on(3)];
}

function starsAt({ pillars, luck }: ChartCandidate, pillar: PillarName | Ganzhi): Star[] {
  const places = placesOf(pillars);
  return typeof pillar === 'string'
    ? evaluate(places, luck.direction, pillar, places[PILLAR_NAMES.indexOf(pillar)] ?? null)
    : evaluate(places, luck.direction, 'outside', placeOf(pillar));
}

/** Which of a chart's stars a pillar from outside would carry: a partner's, or a flow's. */
export function spiritsCarried(chart: ChartCandidate, pillar: Ganzhi): Spirit[] {
  return starsAt(chart, pillar).map(spiritOf);
}

/** What puts a star on a natal or an outside pillar, or undefined if the star is not there. */
export function spiritReason(
  chart: ChartCandidate,
  pillar: PillarName | Ganzhi,
  spirit: Spirit,
): SpiritReason | undefined {
  return starsAt(chart, pillar).find((star) => star.spirit === spirit)?.reason;
}
