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
import { keysOf, remembered, tabulated } from '../../util';
import { placesOf } from '../pillars';
import {
  type ChartCandidate,
  type Four,
  type LuckDirection,
  PILLAR_NAMES,
  type PillarName,
} from '../types';
import { BASES, cellsFor } from './lookup';
import { REGISTER, type Spirit, SPIRITS, type StarsOfChart } from './register';
import { type StarBasis, THREE_WONDERS, TRUE_FORMS } from './tables';

/** Fifty-nine stars take two words, kept short enough to be small integers on any engine. */
const WORD = 30;
const MONTH = PILLAR_NAMES.indexOf('month');

/** Two words for each of some rows, such as the sixty pillars. */
type StarSets = Int32Array;

const BIT_OF = Object.fromEntries(SPIRITS.map((spirit, bit) => [spirit, bit]));

/** Sets or clears a star in one row, or in every `step`th row from it. */
function setStar(sets: StarSets, spirit: Spirit, isOn: boolean, row: number, step = 60): void {
  const bit = BIT_OF[spirit]!;
  const mask = 1 << (bit % WORD);
  const end = sets.length;
  for (let word = 2 * row + (bit < WORD ? 0 : 1); word < end; word += 2 * step) {
    sets[word] = isOn ? sets[word]! | mask : sets[word]! & ~mask;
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

/** For each basis, direction and key: the stars that its cells give to each of the sixty. */
const setsOfCells = remembered((basis: StarBasis) =>
  remembered((direction: LuckDirection) =>
    remembered((key: string): StarSets => {
      const sets = new Int32Array(2 * 60);
      for (const { spirit, targets } of cellsFor(basis, key, direction)) {
        const replaced = TRUE_FORMS[spirit];
        for (const target of targets) {
          setTarget(sets, spirit, true, target);
          if (replaced) setTarget(sets, replaced, false, target);
        }
      }
      return sets;
    }),
  ),
);

/** The row, after the sixty, for the stars that a pillar gives to itself. */
const ITSELF = 60;
/** What an unknown hour gives. */
const NOTHING: StarSets = new Int32Array(2 * (ITSELF + 1));

/** All that a pillar gives to each of the sixty and to itself, by every basis that reads it. */
function starsGiven(name: PillarName, place: number, direction: LuckDirection): StarSets {
  const given = NOTHING.slice();
  for (const basis of keysOf(BASES)) {
    const { pillar, key, skipsOwnPillar } = BASES[basis];
    if (pillar !== name) continue;
    const sets = setsOfCells(basis)(direction)(key(ganzhiAt(place)));
    for (let word = 0; word < 2 * ITSELF; word += 1) given[word]! |= sets[word]!;
    if (skipsOwnPillar) continue;
    given[2 * ITSELF]! |= sets[2 * place]!;
    given[2 * ITSELF + 1]! |= sets[2 * place + 1]!;
  }
  return given;
}

type Givers = Record<PillarName, (place: number) => StarSets>;

function giversFor(direction: LuckDirection): Givers {
  const giver = (name: PillarName): Givers[PillarName] =>
    tabulated(60, (place) => starsGiven(name, place, direction));
  return { year: giver('year'), month: giver('month'), day: giver('day'), hour: giver('hour') };
}

const GIVERS = { forward: giversFor('forward'), backward: giversFor('backward') };

/** What each of a chart's pillars gives. */
type Gifts = Record<PillarName, StarSets>;

function giftsOf(places: Four<number>, direction: LuckDirection): Gifts {
  const { year, month, day, hour } = GIVERS[direction];
  return {
    year: year(places[0]),
    month: month(places[1]),
    day: day(places[2]),
    hour: places[3] === null ? NOTHING : hour(places[3]),
  };
}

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

function withThreeWonders(stars: Spirit[]): Spirit[] {
  return SPIRITS.filter((spirit) => spirit === '三奇貴人' || stars.includes(spirit));
}

/** The stars of the pillar `place`, standing at `position`. `own` is what that pillar gives. */
function starsAt(gifts: Gifts, position: number, place: number, own?: StarSets): Spirit[] {
  const { year, month, day, hour } = gifts;
  const stars: Spirit[] = [];
  let count = 0;
  for (let word = 0; word < 2; word += 1) {
    const theirs = 2 * place + word;
    const itself = 2 * ITSELF + word;
    const given =
      year[year === own ? itself : theirs]! |
      month[month === own ? itself : theirs]! |
      day[day === own ? itself : theirs]! |
      hour[hour === own ? itself : theirs]!;
    for (let rest = given & ALLOWED[2 * position + word]!; rest !== 0; rest &= rest - 1) {
      stars[count++] = SPIRITS[word * WORD + 31 - Math.clz32(rest & -rest)]!;
    }
  }
  return stars;
}

export function starsOn(places: Four<number>, direction: LuckDirection): StarsOfChart {
  const gifts = giftsOf(places, direction);
  const day = starsAt(gifts, 2, places[2], gifts.day);
  return [
    starsAt(gifts, 0, places[0], gifts.year),
    starsAt(gifts, 1, places[1], gifts.month),
    hasThreeWonders(places) ? withThreeWonders(day) : day,
    places[3] === null ? [] : starsAt(gifts, 3, places[3], gifts.hour),
  ];
}

/** Which of a chart's stars a pillar from outside would carry: a partner's, or a flow year's. */
export function spiritsCarried(chart: ChartCandidate, pillar: Ganzhi): Spirit[] {
  const [year, month, day] = chart.pillars;
  const places = placesOf([year, month, day, null]);
  // The month is the one position that takes every star but those of the day and hour alone.
  return starsAt(giftsOf(places, chart.luck.direction), MONTH, placeOf(pillar));
}
