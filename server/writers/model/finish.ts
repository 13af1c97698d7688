import type { Side } from '@/engine';
import {
  LONGEST_TEXT,
  type PairingRequest,
  type Passage,
  type Person,
  type ReadingRequest,
} from '@/types/contract';

import { PLACEHOLDERS } from '../../findings';
import { aboutEach, pairOf } from '../../findings/pair';
import { caveats, subjectOf } from '../../findings/subject';
import { Voice } from '../../findings/voice';

/** Adds what the birth data leaves in doubt, such as an unknown hour, which a model may skip. */
export function withDoubts(passage: Passage, request: ReadingRequest | PairingRequest): Passage {
  const voice = new Voice(request.language);
  const doubts =
    'person' in request
      ? caveats(subjectOf(request.person, request.today, voice))
      : aboutEach(pairOf(request, request.today, voice), caveats);
  return doubts.reduce(
    (text, doubt) => ({ pro: `${text.pro}\n${doubt.pro}`, plain: `${text.plain}\n${doubt.plain}` }),
    passage,
  );
}

/** Splits at one placeholder before filling the other, so that a name is never searched. */
export function withNames({ pro, plain }: Passage, { a, b }: Record<Side, Person>): Passage {
  const named = (text: string): string =>
    text
      .split(PLACEHOLDERS.a)
      .map((piece) => piece.split(PLACEHOLDERS.b).join(b.name))
      .join(a.name)
      .slice(0, LONGEST_TEXT);
  return { pro: named(pro), plain: named(plain) };
}
