import type { Side } from '@/engine';
import { LONGEST_TEXT, type Passage, type Person } from '@/types/contract';

import { PLACEHOLDERS } from '../findings';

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
