import {
  comparePair,
  type Comparison,
  type IsoDate,
  type PairType,
  type Side,
  SIDES,
} from '@/engine';
import type { PairingRequest, Passage } from '@/types/contract';
import { PLACEHOLDERS } from '@/types/placeholders';

import { caveats, isMinor, type Subject, subjectOf } from './subject';
import { tidied, say, type Voice } from './voice';

export interface Pair extends Record<Side, Subject> {
  readonly voice: Voice;
  readonly type: PairType;
  readonly comparison: Comparison;
}

export function pairOf(
  { type, a, b }: Pick<PairingRequest, 'type' | Side>,
  today: IsoDate,
  voice: Voice,
): Pair {
  const comparison = comparePair(a.chart, b.chart, type);
  return { voice, type, comparison, a: subjectOf(a, today, voice), b: subjectOf(b, today, voice) };
}

/** A love pairing that holds a child is worded as a friendship. */
export function wordedType({ type, a, b }: Pair): PairType {
  return type === 'love' && (isMinor(a) || isMinor(b)) ? 'friend' : type;
}

/** What is true of each person alone, under that person's placeholder. */
export function aboutEach(
  pair: Pair,
  find: (subject: Subject, side: Side) => Passage[],
): Passage[] {
  const { voice } = pair;
  const [a, b] = SIDES.map((side) => tidied(voice.sentences(find(pair[side], side)))) as [
    Passage,
    Passage,
  ];
  const about = (who: string | Passage, text: Passage): Passage[] =>
    text.pro ? [say(voice.words.pair.about, { who, text })] : [];
  const each = [...about(PLACEHOLDERS.a, a), ...about(PLACEHOLDERS.b, b)];
  if (a.plain !== b.plain) return each;
  // What reads alike for both is said once.
  return about(voice.list([PLACEHOLDERS.a, PLACEHOLDERS.b]), a).map((both) =>
    a.pro === b.pro ? both : { ...both, pro: voice.sentences(each).pro },
  );
}

/** What is in doubt about either birth. Each doubt says whose it is. */
export function pairCaveats(pair: Pair): Passage[] {
  const all = new Set(SIDES.flatMap((side) => caveats(pair[side]).map(({ plain }) => plain)));
  return [...all].flatMap((doubt) =>
    aboutEach(pair, (subject) => caveats(subject).filter(({ plain }) => plain === doubt)),
  );
}
