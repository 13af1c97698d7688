import { z } from 'zod';

export const LANGUAGES = ['zh-Hant', 'zh-Hans', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
