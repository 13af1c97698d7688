import type { Translation } from '../words';
import type { pairing as original } from '../zh-Hant/pairing';

export const pairing: Translation<typeof original> = {};
