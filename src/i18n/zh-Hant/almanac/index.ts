import { names } from './names';
import { taiSui } from './taiSui';

export const almanac = { ...names, taiSui };
