import { meanings } from './meanings';
import { notes } from './notes';
import { reasons } from './reasons';

export const explain = { meanings, notes, reasons };
