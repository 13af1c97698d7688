/** Places the stars. Each table column is turned once into bit sets, with a bit for each star. */
import { type Ganzhi, ganzhiAt, ganzhiText, placeOf, SIXTY } from '../../cycle';
import { inCycle, keysOf, remembered } from '../../util';
import { type ChartCandidate, type Four, type LuckDirection, PILLAR_NAMES } from '../types';
import { BASES, cellsFor, threeWondersIn } from './lookup';
import { REGISTER, type Spirit, SPIRITS } from './register';
import { TRUE_FORMS } from './tables';

/** Fifty-nine stars take two words, kept short enough to be small integers on any engine. */
const WORD = 30;

/** Two words for each of some rows, such as the sixty pillars. */
type StarSets = Int32Array;

function addStar(sets: StarSets, row: number, spirit: Spirit): void {
  const bit = SPIRITS.indexOf(spirit);
  const word = 2 * row + (bit < WORD ? 0 : 1);
  sets[word] = (sets[word] ?? 0) | (1 << (bit % WORD));
}

const ALLOWED: StarSets = new Int32Array(2 * PILLAR_NAMES.length);
for (const spirit of SPIRITS) {
  for (const letter of REGISTER[spirit].on) addStar(ALLOWED, 'YMDH'.indexOf(letter), spirit);
}

const PILLAR_TEXTS = SIXTY.map(ganzhiText);
const placesWith = remembered((target: string) =>
  PILLAR_TEXTS.flatMap((text, place) => (text.includes(target) ? [place] : [])),
);

/** For each basis: which pillar it reads, and the stars that this gives to each of the sixty. */
const indexesFor = remembered((direction: LuckDirection) =>
  keysOf(BASES).map((basis) => {
    const { pillar, key, skipsOwnPillar } = BASES[basis];
    const source = PILLAR_NAMES.indexOf(pillar);
    const byKey = remembered((text: string): StarSets => {
      const sets = new Int32Array(2 * SIXTY.length);
      for (const { spirit, targets } of cellsFor(basis, text, direction)) {
        for (const place of targets.flatMap(placesWith)) addStar(sets, place, spirit);
      }
      return sets;
    });
    const byPlace: StarSets[] = [];
    const build = (place: number): StarSets => (byPlace[place] = byKey(key(ganzhiAt(place))));
    return { source, skipped: skipsOwnPillar ? source : -1, byPlace, build };
  }),
);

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
  let low = 0;
  let high = 0;
  for (let next = 0; next < indexes.length; next += 1) {
    const index = indexes[next] as (typeof indexes)[number];
    const from = places[index.source] ?? null;
    if (from === null || index.skipped === position) continue;
    const sets = index.byPlace[from] ?? index.build(from);
    low |= sets[2 * place] ?? 0;
    high |= sets[2 * place + 1] ?? 0;
  }
  const stars: Spirit[] = [];
  listWord(stars, low & (ALLOWED[2 * position] ?? 0), 0);
  listWord(stars, high & (ALLOWED[2 * position + 1] ?? 0), WORD);
  for (let next = 0; next < TRUE_FORMS.length; next += 1) {
    const forms = inCycle(TRUE_FORMS, next);
    if (stars.includes(forms[0])) stars.splice(stars.indexOf(forms[1]), 1);
  }
  return stars;
}

/** The stars of the day pillar, which also shows the one that no table places. */
export function starsOnDay(
  places: Four<number>,
  pillars: Four<Ganzhi>,
  direction: LuckDirection,
): Spirit[] {
  const stars = starsOn(places, direction, PILLAR_NAMES.indexOf('day'), places[2]);
  if (!threeWondersIn(pillars)) return stars;
  return SPIRITS.filter((spirit) => spirit === '三奇貴人' || stars.includes(spirit));
}

/** Which of a chart's stars a pillar from outside would carry: a partner's, or a flow year's. */
export function spiritsCarried(chart: ChartCandidate, pillar: Ganzhi): Spirit[] {
  const [year, month, day] = chart.pillars;
  const places = [placeOf(year), placeOf(month), placeOf(day), null] as const;
  // The month is the one position that takes every star but those of the day and hour alone.
  return starsOn(places, chart.luck.direction, PILLAR_NAMES.indexOf('month'), placeOf(pillar));
}
