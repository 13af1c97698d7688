import type { Translation } from '../words';
import type { refusals as original } from '../zh-Hant/refusals';

export const refusals: Translation<typeof original> = {};
