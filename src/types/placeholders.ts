import type { Side } from '@/engine';

/** How a text names the two people of a pair, until their names are put in. */
export const PLACEHOLDERS: Record<Side, string> = { a: '[A]', b: '[B]' };

/** Splits at one placeholder before filling the other, so that a name is never searched. */
export function fillNames(text: string, names: Record<Side, string>): string {
  return text
    .split(PLACEHOLDERS.a)
    .map((piece) => piece.split(PLACEHOLDERS.b).join(names.b))
    .join(names.a);
}
