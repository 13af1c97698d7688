import type { Translation } from '@/i18n/words';
import type { Language } from '@/types/language';

import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

export type Words = Translation<typeof zhHant>;

export const wordLists: Record<Language, Words> = { 'zh-Hant': zhHant, 'zh-Hans': zhHans, en };
