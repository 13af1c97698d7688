import { flows } from './flows';
import { headings } from './headings';
import { judgement } from './judgement';
import { meanings } from './meanings';
import { notes } from './notes';
import { reasons } from './reasons';

export const explain = { flows, headings, judgement, meanings, notes, reasons };
