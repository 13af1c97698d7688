import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/types/language';

import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHant };
  }
}

export type Translate = TFunction;

export const wordLists = { 'zh-Hant': zhHant, 'zh-Hans': zhHans, en };

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    Object.entries(wordLists).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'zh-Hant',
  load: 'currentOnly',
  fallbackLng: false,
  initAsync: false,
  // React draws strings as text; whatever builds HTML escapes at that point.
  interpolation: { escapeValue: false },
});

/** Translates into one language, whichever the app is showing. */
export function translator(language: Language): Translate {
  return i18n.getFixedT(language);
}

export function languageOf(t: Translate): Language {
  return t('common.language') as Language;
}
