import type { Language } from '@/types/language';

/** The app's language for a device's preferred language tags, such as `zh-TW-u-ca-roc`. */
export function languageForDevice(tags: readonly string[]): Language {
  for (const tag of tags) {
    const [language, ...rest] = tag.toLowerCase().split(/[-_]/);
    if (language === 'en') return 'en';
    if (language !== 'zh' && language !== 'yue') continue;
    if (rest.includes('hans')) return 'zh-Hans';
    const isTraditional = rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return 'en';
}
