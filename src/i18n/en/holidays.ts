import type { Translation } from '../words';
import type { holidays as original } from '../zh-Hant/holidays';

export const holidays: Translation<typeof original> = {};
