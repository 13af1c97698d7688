import type { Translation } from '../words';
import type { settings as original } from '../zh-Hant/settings';

export const settings: Translation<typeof original> = {};
