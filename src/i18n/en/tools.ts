import type { Translation } from '../words';
import type { tools as original } from '../zh-Hant/tools';

export const tools: Translation<typeof original> = {};
