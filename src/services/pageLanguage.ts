import type { Language } from '@/types/language';

/** Phones need no telling: only a browser picks glyphs and a voice by the page's language. */
export function declareLanguage(_language: Language): void {}
