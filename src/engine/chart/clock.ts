/** Times are seconds since 1970: an instant in UTC, or a wall time as if its clock were UTC. */
import { SECONDS_A_DAY, UTC_PLUS_8 } from '../calendar';
import { type ZoneSpan, zoneSpans } from '../places';

const PLAIN: readonly ZoneSpan[] = [
  { from: -Infinity, offset: UTC_PLUS_8, standardOffset: UTC_PLUS_8, kind: 'standard' },
];

export function spansOf(timeZone: string | undefined): readonly ZoneSpan[] {
  return timeZone === undefined ? PLAIN : zoneSpans(timeZone);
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

interface WallReading {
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
