/** Times are seconds since 1970: an instant in UTC, or a wall time as if its clock were UTC. */
import { SECONDS_A_DAY } from '../calendar';
import { isListedZone, type ZoneSpan, zoneSpans } from '../places';
import { EngineError } from '../errors';
import { mod } from '../util';

export const UTC_PLUS_8 = 8 * 3600;

const PLAIN: readonly ZoneSpan[] = [
  { from: -Infinity, offset: UTC_PLUS_8, standardOffset: UTC_PLUS_8, kind: 'standard' },
];

export function spansOf(timeZone: string | undefined): readonly ZoneSpan[] {
  if (timeZone === undefined) return PLAIN;
  if (!isListedZone(timeZone)) throw new EngineError('unknownTimeZone');
  return zoneSpans(timeZone);
}

function indexAt(spans: readonly ZoneSpan[], instant: number): number {
  let low = 0;
  let high = spans.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((spans[middle] as ZoneSpan).from <= instant) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function spanAt(spans: readonly ZoneSpan[], instant: number): ZoneSpan {
  return spans[indexAt(spans, instant)] as ZoneSpan;
}

export interface WallReading {
  /** The span in force, or for a skipped time the one before the clocks went forward. */
  readonly first: ZoneSpan;
  /** Present when the clocks went back and showed this time again. */
  readonly second: ZoneSpan | undefined;
  readonly isSkipped: boolean;
}

export function readWall(spans: readonly ZoneSpan[], wall: number): WallReading {
  let index = indexAt(spans, wall - SECONDS_A_DAY);
  let first = spans[index] as ZoneSpan;
  for (let next = spans[++index]; next; next = spans[++index]) {
    const hasBegun = wall - next.offset >= next.from;
    const hasEnded = wall - first.offset >= next.from;
    if (!hasBegun || !hasEnded) {
      return { first, second: hasBegun ? next : undefined, isSkipped: hasEnded };
    }
    first = next;
  }
  return { first, second: undefined, isSkipped: false };
}

const RADIANS = Math.PI / 180;
const J2000 = 946_728_000;
const SECONDS_A_CENTURY = 36_525 * SECONDS_A_DAY;
const SECONDS_A_DEGREE = SECONDS_A_DAY / 360;

/** Sundial time less mean time, in seconds, by Smart's series. It is good to a few seconds. */
function equationOfTime(instant: number): number {
  const centuries = (instant - J2000) / SECONDS_A_CENTURY;
  const longitude = (280.46646 + 36_000.76983 * centuries) * RADIANS;
  const anomaly = (357.52911 + 35_999.05029 * centuries) * RADIANS;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const y = Math.tan(((23.439291 - 0.0130042 * centuries) * RADIANS) / 2) ** 2;
  const angle =
    y * Math.sin(2 * longitude) -
    2 * eccentricity * Math.sin(anomaly) * (1 - 2 * y * Math.cos(2 * longitude)) -
    0.5 * y * y * Math.sin(4 * longitude) -
    1.25 * eccentricity * eccentricity * Math.sin(2 * anomaly);
  return (angle / RADIANS) * SECONDS_A_DEGREE;
}

/** The time by the Sun, on whichever side of the date line the clock is. */
export function solarWall(instant: number, wall: number, longitude: number): number {
  const shift = instant + longitude * SECONDS_A_DEGREE + equationOfTime(instant) - wall;
  return wall + mod(shift + SECONDS_A_DAY / 2, SECONDS_A_DAY) - SECONDS_A_DAY / 2;
}
