import type { Translation } from '../words';
import type { explain as original } from '../zh-Hant/explain';

export const explain: Translation<typeof original> = {};
