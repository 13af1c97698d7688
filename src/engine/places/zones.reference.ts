import { EARLY_HISTORIES, LATE_CHANGES } from '../../../scripts/zones/corrections';
import { PLACE_IDS, PLACES, zoneSpans } from '.';

const FIRST = Date.UTC(1899, 11, 15) / 1000;
const LAST = Date.UTC(2101, 0, 15) / 1000;
/** Shorter than any summer time, so that a change missing from our table is still met. */
const STEP = 15 * 86_400;
const zones = [...new Set(PLACE_IDS.flatMap((id) => PLACES[id].timeZone ?? []))];

function icuOffsets(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (seconds) => {
    const [, sign, h = 0, m = 0, s = 0] = /GMT(?:([+-])(\d+):(\d+)(?::(\d+))?)?$/.exec(
      format.format(seconds * 1000),
    );
    return (sign === '-' ? -1 : 1) * (h * 3600 + m * 60 + +s);
  };
}

test.each(zones)("%s equals Node's ICU on both sides of each change, and between", (zone) => {
  // ICU has only the linked history of these zones, which is theirs from 1970.
  const early = EARLY_HISTORIES[zone];
  const first = early ? 0 : FIRST;
  // ICU may be older than a late change.
  const last = zone in LATE_CHANGES ? Date.parse(`${LATE_CHANGES[zone][1]}Z`) / 1000 : LAST;
  const icu = icuOffsets(early?.since1970 ?? zone);
  const spans = zoneSpans(zone);
  const instants = [
    ...spans.flatMap(({ from }) => [from - 1, from]),
    ...Array.from({ length: (LAST - FIRST) / STEP }, (_, step) => FIRST + step * STEP),
  ].filter((at) => at >= first && at < last);
  const ours = (at) => spans.findLast(({ from }) => from <= at).offset;
  const differences = instants
    .filter((at) => ours(at) !== icu(at))
    .map((at) => `${new Date(at * 1000).toISOString()}: ${ours(at)}, not ${icu(at)}`);
  expect(differences).toEqual([]);
});
