import { BRANCHES, STEMS } from '@/engine';

const CHARACTER = `[${STEMS.join('')}${BRANCHES.join('')}]`;
const SYLLABLE = '[A-Z][a-z]*[à-ǜ][a-z]*';
const SPELLED = new RegExp(`(?:${CHARACTER}{2,4} )?${SYLLABLE}(?:-${SYLLABLE})+`, 'g');
const JOINTS = new RegExp(`-|${CHARACTER}(?! )`, 'g');
const WORD_JOINER = '\u2060';

/**
 * Keeps a line from breaking inside either half of `甲子 Jiǎ-Zǐ`. It is for drawing only, so that
 * what is stored, sent and shared holds no invisible character.
 */
export function unbroken(text: string): string {
  if (!text.includes('-')) return text;
  return text.replace(SPELLED, (name) => name.replace(JOINTS, `$&${WORD_JOINER}`));
}
