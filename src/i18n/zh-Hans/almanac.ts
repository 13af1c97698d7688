import type { Translation } from '../words';
import type { almanac as original } from '../zh-Hant/almanac';

export const almanac: Translation<typeof original> = {};
