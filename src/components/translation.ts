import { createContext, useContext } from 'react';

import { type Translate, translator } from '@/i18n/instance';

export const Translation = createContext(translator('zh-Hant'));

/** The translator of the language that the app is showing. */
export function useTranslation(): { t: Translate } {
  return { t: useContext(Translation) };
}
