export {
  type Balance,
  balanceOf,
  elementInRole,
  elementsByShare,
  type Favour,
  favourOf,
  type Role,
  roleOf,
  shareOf,
} from './balance';
export {
  comparePair,
  type Comparison,
  type Complement,
  type Gift,
  type Side,
  SIDES,
} from './compare';
export type { PairType } from './weights';
