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

import { isMinor, type Subject, subjectOf } from './subject';
import { capitalised, say, type Voice } from './voice';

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
  return SIDES.flatMap((side) => {
    const found = find(pair[side], side);
    if (found.length === 0) return [];
    return say(voice.words.pair.about, {
      who: PLACEHOLDERS[side],
      text: capitalised(voice.sentences(found)),
    });
  });
}
