import type { Translation } from '../words';
import type { profile as original } from '../zh-Hant/profile';

export const profile: Translation<typeof original> = {};
