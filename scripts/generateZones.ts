import { writeFileSync } from 'node:fs';

import { PLACES } from '../src/engine/places/places';
import { IANA_VERSION, tabulate } from './zones/tabulate';

const KIND_LETTERS = { standard: 's', summer: 'd', wartime: 'w' };

function encode(zone: string): string {
  const spans = tabulate(zone)
    .map(({ from, kind, offset, standardOffset }) => ({
      from,
      clock: [KIND_LETTERS[kind], offset, standardOffset].join(),
    }))
    .filter(({ clock }, index, all) => clock !== all[index - 1]?.clock);
  const clocks = [...new Set(spans.map(({ clock }) => clock))];
  const changes = spans.map(({ from, clock }, index) => {
    const previous = index > 1 ? (spans[index - 1]?.from ?? 0) : 0;
    return clocks.indexOf(clock).toString(36) + (index > 0 ? (from - previous).toString(36) : '');
  });
  return `  '${zone}': ['${clocks.join(' ')}', '${changes.join(' ')}'],`;
}

const zones = [...new Set(Object.values(PLACES).flatMap(({ timeZone }) => timeZone ?? []))].sort();

writeFileSync(
  'src/engine/places/zones.generated.ts',
  `// Written by \`npm run generate:zones\` from IANA time-zone data ${IANA_VERSION}. Do not edit.

/**
 * A clock is \`kind,offset,standardOffset\`. A change is in base 36: one digit for its clock, then
 * the seconds since the change before it. The first has no time, and the second counts from 1970.
 */
export const ZONES: Readonly<Record<string, readonly [clocks: string, changes: string]>> = {
${zones.map(encode).join('\n')}
};
`,
);
console.log(`Tabulated ${zones.length} zones from IANA ${IANA_VERSION}.`);
