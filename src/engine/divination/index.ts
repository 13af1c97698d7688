export {
  type Bearing,
  type Divination,
  divine,
  type Hexagram,
  isPositiveWhole,
  type LinePosition,
} from './divine';
export type { HexagramName, Trigram } from './hexagrams';
