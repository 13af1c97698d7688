import { PLACE_IDS, PLACES, zoneSpans } from '.';

const HOUR = 3600;
const zones = [...new Set(PLACE_IDS.flatMap((id) => PLACES[id].timeZone ?? []))];
const spanOn = (zone, date) =>
  zoneSpans(zone).findLast(({ from }) => from <= Date.parse(date) / 1000);

test.each([
  ['shanghai', '1988-07-15', 9, 8, 'summer'],
  ['urumqi', '2000-06-15', 8, 8, 'standard'],
  ['taipei', '1975-07-15', 9, 8, 'summer'],
  ['taipei', '1937-09-15', 8, 8, 'standard'],
  ['taipei', '1940-06-15', 9, 8, 'wartime'],
  ['taipei', '1945-09-15', 9, 8, 'wartime'],
  ['taipei', '1945-10-15', 8, 8, 'standard'],
  ['hong-kong', '1941-11-15', 8.5, 8, 'summer'],
  ['hong-kong', '1943-01-15', 9, 8, 'wartime'],
  ['macau', '1942-07-15', 10, 8, 'wartime'],
  ['singapore', '1943-01-15', 9, 7.5, 'wartime'],
  ['singapore', '1975-01-15', 7.5, 7.5, 'standard'],
  ['kuala-lumpur', '1943-01-15', 9, 7.5, 'wartime'],
  ['kuala-lumpur', '1982-01-15', 8, 8, 'standard'],
  ['ho-chi-minh-city', '1944-01-15', 8, 7, 'wartime'],
  ['ho-chi-minh-city', '1970-01-15', 8, 8, 'standard'],
  ['hanoi', '1950-01-15', 8, 8, 'standard'],
  ['hanoi', '1970-01-15', 7, 7, 'standard'],
  ['tokyo', '1943-01-15', 9, 9, 'standard'],
  ['seoul', '1943-01-15', 9, 9, 'standard'],
  ['los-angeles', '1943-01-15', -7, -8, 'wartime'],
  ['los-angeles', '2100-07-15', -7, -8, 'summer'],
  ['vancouver', '2026-01-15', -8, -8, 'standard'],
  ['vancouver', '2027-01-15', -7, -7, 'standard'],
  ['calgary', '2027-01-15', -6, -6, 'standard'],
  ['sydney', '2101-01-01', 11, 10, 'summer'],
  ['dublin', '1990-01-15', 0, 0, 'standard'],
  ['dublin', '1990-07-15', 1, 0, 'summer'],
  ['london', '1944-06-06', 2, 0, 'summer'],
  ['amsterdam', '1938-01-15', 1 / 3, 1 / 3, 'standard'],
  ['oslo', '1962-07-15', 2, 1, 'summer'],
  ['stockholm', '1944-07-15', 1, 1, 'standard'],
])('%s on %s is at %d, with a standard of %d (%s)', (id, date, offset, standardOffset, kind) => {
  expect(spanOn(PLACES[id].timeZone, date)).toMatchObject({
    offset: offset * HOUR,
    standardOffset: standardOffset * HOUR,
    kind,
  });
});

test('local mean time keeps its seconds', () => {
  expect(spanOn('Asia/Shanghai', '1900-06-01').offset).toBe(8 * HOUR + 5 * 60 + 43);
});

test.each(zones)('%s runs in order, and only a shifted clock is ahead of its standard', (zone) => {
  const spans = zoneSpans(zone);
  expect(spans[0].from).toBe(-Infinity);
  expect(spans.slice(1).filter(({ from }, index) => !(from > spans[index].from))).toEqual([]);
  const isSound = ({ kind, offset, standardOffset }) =>
    kind === 'standard' ? offset === standardOffset : offset > standardOffset;
  expect(spans.filter((span) => !isSound(span))).toEqual([]);
});

test("no city's longitude is far from its zone", () => {
  const hoursFromSun = ({ timeZone, longitude }) =>
    Math.abs(spanOn(timeZone, '2020-01-15').standardOffset / HOUR - longitude / 15);
  const isFar = (id) => hoursFromSun(PLACES[id]) > 1.5;
  expect(PLACE_IDS.filter((id) => PLACES[id].longitude && isFar(id))).toEqual([
    'lhasa',
    'urumqi',
    'kashgar',
  ]);
});

test.each(['Asia/Urumqi', 'constructor', ''])('%j is not a listed zone', (zone) => {
  expect(() => zoneSpans(zone)).toThrow(expect.objectContaining({ code: 'unknownTimeZone' }));
});
