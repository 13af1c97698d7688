import type { Translation } from '../words';
import type { terms as original } from '../zh-Hant/terms';

export const terms: Translation<typeof original> = {};
