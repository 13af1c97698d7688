import { annualFlow, SIDES } from '@/engine';
import type { Passage } from '@/types/contract';

import { aboutEach, type Pair, wordedType } from './pair';
import { factorFindings, moodsOf } from './pairFactors';
import { birthYear, caveats, citePillars } from './subject';
import { PLACEHOLDERS, say } from './voice';
import { comingYears, describeFlow, toneOf, turnNote } from './years';

const HIGH_SCORE = 75;
const LOW_SCORE = 55;

/** The score with both charts, and what is in doubt about either. */
export function summary(pair: Pair): Passage[] {
  const words = pair.voice.words.pair;
  const { score } = pair.comparison;
  const band = score >= HIGH_SCORE ? 'high' : score < LOW_SCORE ? 'low' : 'middle';
  const lead = say(words.summary, {
    score,
    type: words.type[pair.type].name,
    verdict: say(words.band[band]),
    aPillars: citePillars(pair.a),
    bPillars: citePillars(pair.b),
  });
  const youth = wordedType(pair) === pair.type ? [] : [say(words.minor)];
  return [lead, ...youth, ...aboutEach(pair, caveats)];
}

export function strengths(pair: Pair): Passage[] {
  const found = factorFindings(pair, 1);
  return found.length > 0 ? found : [say(pair.voice.words.pair.noStrength)];
}

export function challenges(pair: Pair): Passage[] {
  const found = factorFindings(pair, -1);
  return found.length > 0 ? found : [say(pair.voice.words.pair.noChallenge)];
}

/** Advice for the type, and for the weightiest friction. */
export function counsel(pair: Pair): Passage[] {
  const words = pair.voice.words.pair;
  const remedies: Record<string, readonly [string, string] | undefined> = words.remedy;
  const remedy = remedies[moodsOf(pair, -1)[0] ?? ''];
  return [say(words.type[wordedType(pair)].advice), ...(remedy ? [say(remedy)] : [])];
}

export function pairYear(pair: Pair, year: number): Passage {
  const { voice, a, b } = pair;
  if (year < Math.max(birthYear(a), birthYear(b))) {
    return say(voice.words.year.beforeBirth, { year });
  }
  return say(voice.words.pair.year, {
    year,
    ganzhi: voice.ganzhi(annualFlow(a.chart, year)),
    aFlow: describeFlow(a, annualFlow(a.chart, year), year),
    bFlow: describeFlow(b, annualFlow(b.chart, year), year),
  });
}

/** What a year asks of the two together. */
export function yearVerdict(pair: Pair, year: number): Passage[] {
  if (SIDES.some((side) => year < birthYear(pair[side]))) return [];
  const words = pair.voice.words.pair.together;
  const [a, b] = SIDES.map((side) => toneOf(pair[side], annualFlow(pair[side].chart, year)));
  if (a === b) return [say(words[a ?? 'even'])];
  const isAStronger = a === 'good' || b === 'demanding';
  const [from, to] = isAStronger ? SIDES : (['b', 'a'] as const);
  return [say(words.uneven, { from: PLACEHOLDERS[from], to: PLACEHOLDERS[to] })];
}

export function pairYears(pair: Pair): Passage[] {
  const years = comingYears(pair.a, pair.b);
  return [...years.map((year) => pairYear(pair, year)), turnNote(pair.a, years)];
}
