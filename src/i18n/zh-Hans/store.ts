import type { Translation } from '../words';
import type { store as original } from '../zh-Hant/store';

export const store: Translation<typeof original> = {};
