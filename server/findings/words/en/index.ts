import { answers } from './answers';
import { areas } from './areas';
import { basics } from './basics';
import { cards } from './cards';
import { natures } from './natures';
import { pairs } from './pairs';
import { sheet } from './sheet';
import { times } from './times';

export const en = { ...basics, ...natures, ...cards, ...times, ...pairs, areas, answers, sheet };
