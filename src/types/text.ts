import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { limits } from '@/config';

/** The longest emoji take 15 code units; more than this to a character is not real text. */
const MOST_UNITS_A_CHARACTER = 16;
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u2060\u3164]/;

/** Characters as people count them: 𠮷 and a family emoji are one each. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Trimmed text of 1 to `most` characters. Its issues have the message `empty` or `tooLong`. */
export function typedText(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .regex(VISIBLE, { error: 'empty', abort: true })
    .max(most * MOST_UNITS_A_CHARACTER, { error: 'tooLong', abort: true })
    .refine((text) => countCharacters(text) <= most, 'tooLong');
}

export const nameSchema = typedText(limits.nameCharacters);
