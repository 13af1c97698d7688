import type { Passage } from '@/types/contract';

import { stageOf, type Subject } from '../subject';
import { type Phrase, say, type Sentence, type Voice } from '../voice';

/** One paragraph of a reading: a verdict, its grounds, and one thing to do. */
export interface Card {
  readonly verdict: Sentence;
  readonly grounds: readonly Sentence[];
  readonly step: Passage;
}

/**
 * Puts the sentences that lean against the first to lean at all last, behind a "but", and follows
 * them with `reconciled`, which says how both can be true.
 */
export function weighed(
  voice: Voice,
  verdict: Sentence,
  others: Sentence[],
  reconciled: Passage,
): Sentence[] {
  const lean = [verdict, ...others].find((sentence) => sentence.lean)?.lean;
  const [first, ...rest] = others.filter((sentence) => sentence.lean && sentence.lean !== lean);
  if (!first) return others;
  const text = { pro: first.pro, plain: first.plain.replace(/^[A-Z]/, (one) => one.toLowerCase()) };
  return [
    ...others.filter((sentence) => sentence !== first && !rest.includes(sentence)),
    { ...first, ...say(voice.words.turn[first.lean === 1 ? 'up' : 'down'], { text }) },
    ...rest,
    reconciled,
  ];
}

/** The step for a child or an old person, or else the one for this chart. */
export function stepFor<Key extends string>(
  subject: Subject,
  steps: Record<Key | 'child' | 'elder', Phrase>,
  key: Key,
): Passage {
  const stage = stageOf(subject);
  return say(steps[stage === 'adult' ? key : stage]);
}
