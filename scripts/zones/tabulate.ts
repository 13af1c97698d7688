import { initTimezoneLarge, Timezone } from '@tubular/time';

import type { ZoneSpan } from '@/engine';

import { EARLY_HISTORIES, type EarlyHistory, LATE_CHANGES } from './corrections';

initTimezoneLarge();

export const IANA_VERSION = Timezone.version;

const HOUR = 3600;
const instant = (utc: string): number => Date.parse(`${utc}Z`) / 1000;
const FIRST = instant('1899-12-01T00:00');
const LAST = instant('2101-02-01T00:00');
/** North America's year-round War Time and Peace Time, 1942–45, which IANA counts as summer time. */
const WAR_TIME_NAME = /^[ECMPH][WP]T$/;

/** The day after which each zone was put forward under Japanese rule or occupation. */
// prettier-ignore
const OCCUPIED_AFTER: Readonly<Record<string, string>> = {
  'Asia/Taipei': '1937-09-01',
  ...Object.fromEntries(
    [
      'Hong_Kong', 'Macau', 'Singapore', 'Kuala_Lumpur', 'Kuching', 'Manila', 'Jakarta', 'Pontianak',
      'Makassar', 'Yangon', 'Ho_Chi_Minh', 'Hanoi', 'Phnom_Penh', 'Vientiane',
    ].map((city) => [`Asia/${city}`, '1941-12-08']),
  ),
};
const WAR_ENDED = instant('1945-08-15T00:00');

function span(from: number, standardOffset: number, summer: number): ZoneSpan {
  const kind = summer ? 'summer' : 'standard';
  return { from, offset: standardOffset + summer, standardOffset, kind };
}

function ianaSpans(zone: string): ZoneSpan[] {
  const transitions = Timezone.has(zone) && Timezone.getTimezone(zone).getAllTransitions();
  if (!transitions) throw new Error(`IANA ${IANA_VERSION} has no zone ${zone}`);
  return transitions.map(({ transitionTime, utcOffset, dstOffset, name = '' }) => {
    const from = transitionTime / 1000;
    // IANA calls Ireland's summer its standard and its winter a negative summer time.
    if (zone === 'Europe/Dublin' && from > instant('1971-10-01T00:00')) {
      return span(from, 0, utcOffset);
    }
    // Singapore's twenty minutes of 1933 ran all year and became its standard, as in Malaya.
    const summer = zone === 'Asia/Singapore' ? 0 : Math.max(dstOffset, 0);
    const plain = span(from, utcOffset - summer, summer);
    return summer && WAR_TIME_NAME.test(name) ? { ...plain, kind: 'wartime' } : plain;
  });
}

function spanAt(spans: ZoneSpan[], at: number): ZoneSpan {
  return spans.findLast(({ from }) => from <= at) as ZoneSpan;
}

function startingAt(spans: ZoneSpan[], at: number): ZoneSpan[] {
  return [{ ...spanAt(spans, at), from: at }, ...spans.filter(({ from }) => from > at)];
}

function standardSpan([offset, from]: readonly [string, string?]): ZoneSpan {
  const [hours = 0, minutes = 0, seconds = 0] = offset.split(':').map(Number);
  const east = hours * HOUR + (hours < 0 ? -1 : 1) * (minutes * 60 + seconds);
  return span(from ? instant(from) : -Infinity, east, 0);
}

function endingWith(spans: ZoneSpan[], last: ZoneSpan): ZoneSpan[] {
  return [...spans.filter(({ from }) => from < last.from), last];
}

function earlySpans({ standards, summers = [] }: EarlyHistory): ZoneSpan[] {
  const plain = standards.map(standardSpan);
  const isSummer = (at: number): boolean =>
    summers.some(([from, until]) => instant(from) <= at && at < instant(until));
  return [...plain.map(({ from }) => from), ...summers.flat().map(instant)]
    .sort((a, b) => a - b)
    .map((at) => span(at, spanAt(plain, at).offset, isSummer(at) ? HOUR : 0));
}

function withOccupation(spans: ZoneSpan[], after: string): ZoneSpan[] {
  const start = instant(`${after}T00:00`);
  const { standardOffset } = spanAt(spans, start);
  return spans.map((each) =>
    each.from > start && each.from < WAR_ENDED && each.standardOffset > standardOffset
      ? { ...each, standardOffset, kind: 'wartime' }
      : each,
  );
}

/** A zone's spans over the supported years. Neighbours may be alike. */
export function tabulate(zone: string): ZoneSpan[] {
  const early = EARLY_HISTORIES[zone];
  let spans = early
    ? [...earlySpans(early), ...startingAt(ianaSpans(early.since1970), 0)]
    : ianaSpans(zone);
  const occupied = OCCUPIED_AFTER[zone];
  if (occupied) spans = withOccupation(spans, occupied);
  const late = LATE_CHANGES[zone];
  if (late) spans = endingWith(spans, standardSpan(late));
  return startingAt(spans, FIRST).filter(({ from }) => from < LAST);
}
