import { answers } from './answers';
import { areas } from './areas';
import { basics } from './basics';
import { cards } from './cards';
import { natures } from './natures';
import { pairs } from './pairs';
import { sheet } from './sheet';
import { times } from './times';

/** The original word list. A pair of strings is the professional version, then the plain one. */
export const zhHant = {
  ...basics,
  ...natures,
  ...cards,
  ...times,
  ...pairs,
  areas,
  answers,
  sheet,
};
