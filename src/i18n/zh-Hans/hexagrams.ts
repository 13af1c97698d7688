import type { Translation } from '../words';
import type { hexagrams as original } from '../zh-Hant/hexagrams';

export const hexagrams: Translation<typeof original> = {};
