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
  type Match,
  type Seat,
  type Side,
  SIDES,
  type Tie,
} from './compare';
export type { GiftStar, PairType } from './weights';
