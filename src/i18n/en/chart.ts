import type { Translation } from '../words';
import type { chart as original } from '../zh-Hant/chart';

export const chart: Translation<typeof original> = {};
