/** How years or months suit two people together. */
import {
  flowFavour,
  type FlowInYear,
  type FlowTone,
  hasTone,
  type Matter,
  type Native,
  stirs,
} from '../chart';
import { type Side, SIDES } from './compare';

type Couple = Record<Side, Native>;

/** One year or month, as each of the two charts sees it. */
type SharedFlow = Record<Side, FlowInYear>;

/** The tone that a flow has for both, or else who has the easier time. */
export function sharedTone(couple: Couple, flow: SharedFlow): FlowTone | Side {
  const toneFor = (side: Side): FlowTone =>
    flowFavour(couple[side].chart, flow[side])?.tone ?? 'even';
  const [a, b] = [toneFor('a'), toneFor('b')];
  if (a === b) return a;
  return a === 'good' || b === 'demanding' ? 'a' : 'b';
}

/** For each of the two, a flow gains a point if it stirs the matter or is good, and loses one if demanding. */
export function bestForBoth<T extends SharedFlow>(
  couple: Couple,
  matter: Matter | undefined,
  flows: readonly T[],
): T[] {
  const pointsFor = (native: Native, flow: FlowInYear): number =>
    Number(!!matter && stirs(native, matter, flow)) +
    Number(hasTone(native.chart, flow, 'good')) -
    Number(hasTone(native.chart, flow, 'demanding'));
  const points = flows.map(({ a, b }) => pointsFor(couple.a, a) + pointsFor(couple.b, b));
  return flows.filter((_, index) => points[index] === Math.max(1, ...points));
}

export function hardForBoth<T extends SharedFlow>(couple: Couple, flows: readonly T[]): T[] {
  return flows.filter((flow) =>
    SIDES.every((side) => hasTone(couple[side].chart, flow[side], 'demanding')),
  );
}
