/** Places the stars. Each table column is turned once into bit sets, with a bit for each star. */
import {
  BRANCHES,
  type Branch,
  type Ganzhi,
  ganzhiAt,
  placeOf,
  type Stem,
  STEMS,
} from '../../cycle';
import { keysOf, remembered } from '../../util';
import { type ChartCandidate, type Four, type LuckDirection, PILLAR_NAMES } from '../types';
import { BASES, cellsFor } from './lookup';
import { REGISTER, type Spirit, SPIRITS } from './register';
import { THREE_WONDERS, TRUE_FORMS } from './tables';

/** Fifty-nine stars take two words, kept short enough to be small integers on any engine. */
const WORD = 30;
const MONTH = PILLAR_NAMES.indexOf('month');
const DAY = PILLAR_NAMES.indexOf('day');

/** Two words for each of some rows, such as the sixty pillars. */
type StarSets = Int32Array;

/** Sets or clears a star in one row, or in every `step`th row from it. */
function setStar(sets: StarSets, spirit: Spirit, isOn: boolean, row: number, step = 60): void {
  const bit = SPIRITS.indexOf(spirit);
  const mask = 1 << (bit % WORD);
  for (let word = 2 * row + (bit < WORD ? 0 : 1); word < sets.length; word += 2 * step) {
    sets[word] = isOn ? (sets[word] ?? 0) | mask : (sets[word] ?? 0) & ~mask;
  }
}

function setTarget(sets: StarSets, spirit: Spirit, isOn: boolean, target: string): void {
  const stem = STEMS.indexOf(target[0] as Stem);
  if (target.length > 1) {
    setStar(sets, spirit, isOn, placeOf({ stem: target[0] as Stem, branch: target[1] as Branch }));
  } else if (stem >= 0) setStar(sets, spirit, isOn, stem, STEMS.length);
  else setStar(sets, spirit, isOn, BRANCHES.indexOf(target as Branch), BRANCHES.length);
}

const ALLOWED: StarSets = new Int32Array(2 * PILLAR_NAMES.length);
for (const spirit of SPIRITS) {
  for (const letter of REGISTER[spirit].on) setStar(ALLOWED, spirit, true, 'YMDH'.indexOf(letter));
}

/** For each basis: which pillar it reads, and the stars that this gives to each of the sixty. */
const indexesFor = remembered((direction: LuckDirection) =>
  keysOf(BASES).map((basis) => {
    const { pillar, key, skipsOwnPillar } = BASES[basis];
    const source = PILLAR_NAMES.indexOf(pillar);
    const byKey = remembered((text: string): StarSets => {
      const sets = new Int32Array(2 * 60);
      for (const { spirit, targets } of cellsFor(basis, text, direction)) {
        const replaced = TRUE_FORMS[spirit];
        for (const target of targets) {
          setTarget(sets, spirit, true, target);
          if (replaced) setTarget(sets, replaced, false, target);
        }
      }
      return sets;
    });
    const byPlace = new Array<StarSets | undefined>(60);
    const build = (place: number): StarSets => (byPlace[place] = byKey(key(ganzhiAt(place))));
    return { source, skipped: skipsOwnPillar ? source : -1, byPlace, build };
  }),
);

/** Each run of 三奇貴人 as a number, with a digit for each stem. */
const WONDERS = THREE_WONDERS.map((stems) =>
  [...stems].reduce((number, stem) => number * 10 + STEMS.indexOf(stem as Stem), 0),
);

function hasThreeWonders(places: Four<number>): boolean {
  const middle = (places[1] % 10) * 10 + (places[2] % 10);
  return (
    WONDERS.includes((places[0] % 10) * 100 + middle) ||
    (places[3] !== null && WONDERS.includes(middle * 10 + (places[3] % 10)))
  );
}

function listWord(stars: Spirit[], word: number, firstBit: number): void {
  for (let rest = word; rest !== 0; rest &= rest - 1) {
    stars.push(SPIRITS[firstBit + 31 - Math.clz32(rest & -rest)] as Spirit);
  }
}

/** The stars that a chart's pillars give to the pillar `place`, standing at `position`. */
export function starsOn(
  places: Four<number>,
  direction: LuckDirection,
  position: number,
  place: number,
): Spirit[] {
  const indexes = indexesFor(direction);
  const word = 2 * place;
  let low = 0;
  let high = 0;
  for (let next = indexes.length - 1; next >= 0; next -= 1) {
    const index = indexes[next] as (typeof indexes)[number];
    const from = places[index.source] as number | null;
    if (from === null || index.skipped === position) continue;
    const sets = index.byPlace[from] ?? index.build(from);
    low |= sets[word] as number;
    high |= sets[word + 1] as number;
  }
  const stars: Spirit[] = [];
  listWord(stars, low & (ALLOWED[2 * position] as number), 0);
  listWord(stars, high & (ALLOWED[2 * position + 1] as number), WORD);
  if (position !== DAY || !hasThreeWonders(places)) return stars;
  return SPIRITS.filter((spirit) => spirit === '三奇貴人' || stars.includes(spirit));
}

/** Which of a chart's stars a pillar from outside would carry: a partner's, or a flow year's. */
export function spiritsCarried(chart: ChartCandidate, pillar: Ganzhi): Spirit[] {
  const [year, month, day] = chart.pillars;
  const places = [placeOf(year), placeOf(month), placeOf(day), null] as const;
  // The month is the one position that takes every star but those of the day and hour alone.
  return starsOn(places, chart.luck.direction, MONTH, placeOf(pillar));
}
