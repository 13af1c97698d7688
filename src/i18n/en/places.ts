import type { Translation } from '../words';
import type { places as original } from '../zh-Hant/places';

export const places: Translation<typeof original> = {};
