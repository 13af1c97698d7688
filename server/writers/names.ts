import { LONGEST_TEXT, type PairingRequest, type Passage } from '@/types/contract';
import { fillNames } from '@/types/placeholders';

type People = Pick<PairingRequest, 'a' | 'b' | 'keepPlaceholders'>;

export function withNames({ pro, plain }: Passage, { a, b, keepPlaceholders }: People): Passage {
  const named = (text: string): string =>
    (keepPlaceholders ? text : fillNames(text, { a: a.name, b: b.name })).slice(0, LONGEST_TEXT);
  return { pro: named(pro), plain: named(plain) };
}
