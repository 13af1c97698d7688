import { createInstance, type i18n as Instance, type TFunction } from 'i18next';

import { remembered } from '@/engine';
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

const i18n = createInstance();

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

/**
 * Translates into one language, whichever the app is showing. A text with no slots is looked up
 * once, since a chart asks for hundreds.
 */
export const translator = remembered((language: Language): Translate => {
  const translate = i18n.getFixedT(language) as (key: string, slots?: object) => string;
  const fixed = remembered(translate);
  return ((key: string, slots?: object) =>
    slots ? translate(key, slots) : fixed(key)) as Translate;
});

/** For react-i18next, which then gives every component the same `translator`. */
export const instanceFor = remembered((language: Language): Instance =>
  Object.assign(i18n.cloneInstance({ lng: language }), { getFixedT: () => translator(language) }),
);

export function languageOf(t: Translate): Language {
  return t('common.language') as Language;
}
