import type { Translation } from '../words';
import type { reading as original } from '../zh-Hant/reading';

export const reading: Translation<typeof original> = {};
