import type { Translation } from '../words';
import type { pdf as original } from '../zh-Hant/pdf';

export const pdf: Translation<typeof original> = {};
