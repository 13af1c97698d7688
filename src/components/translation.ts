import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

import { type Translate, translator } from '@/i18n/instance';
import type { Language } from '@/types/language';

/**
 * The translator of the language that the app is showing. An instance never changes its language,
 * so this needs none of the listeners that react-i18next's own hook adds to each component.
 */
export function useTranslation(): { t: Translate } {
  return { t: translator(useContext(I18nContext).i18n.language as Language) };
}
