import type { Translation } from '../words';
import type { calendar as original } from '../zh-Hant/calendar';

export const calendar: Translation<typeof original> = {};
