import type { Translation } from '../words';
import type { privacy as original } from '../zh-Hant/privacy';

export const privacy: Translation<typeof original> = {};
