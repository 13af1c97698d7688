import type { Language } from '@/types/language';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
