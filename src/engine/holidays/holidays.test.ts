import fc from 'fast-check';
import { getHolidaysOf } from 'japanese-holidays';
import { Lunar } from 'lunar-javascript';

import { holidays, isDayOff, REGIONS, replacesYear, taiwanRowsFromOfficial } from '@/engine';
import { holidaySchema } from '@/types/holiday';

const anyYear = fc.integer({ min: 1900, max: 2100 });
const rowsOn = (region, date) =>
  holidays(region, +date.slice(0, 4))
    .filter((row) => row.date === date)
    .map(({ name, kind }) => `${name} ${kind}`);

test.each([
  ['JP', '2021-07-22', ['海の日 holiday']],
  ['JP', '2021-08-09', ['振替休日 substitute']],
  ['JP', '2026-05-06', ['振替休日 substitute']],
  ['JP', '2026-09-22', ['国民の休日 bridge']],
  ['JP', '1973-02-12', []],
  ['TW', '2025-09-29', ['補假 substitute']],
  ['TW', '2025-10-24', ['補假 substitute']],
  ['TW', '2023-09-23', ['補行上班 makeupWork']],
  ['TW', '2024-02-08', ['調整放假 bridge', '小年夜 festival']],
  ['TW', '2024-02-12', ['春節 holiday']],
  ['TW', '2024-04-04', ['兒童節 holiday', '清明節 holiday']],
  ['TW', '2024-04-05', ['補假 substitute']],
  ['TW', '2025-05-01', ['勞動節 festival']],
  ['TW', '2026-05-01', ['勞動節 holiday']],
  ['TW', '2027-12-31', ['補假 substitute']],
  ['TW', '2016-10-10', ['國慶日 festival']],
  ['CN', '2024-02-10', ['春節 festival']],
  ['CN', '2025-01-28', ['除夕 festival']],
  ['CN', '2020-05-27', []],
  ['HK', '2012-10-02', ['國慶日翌日 substitute']],
  ['HK', '2022-12-27', ['聖誕節後第二個周日 substitute']],
  ['HK', '2026-04-05', []],
  ['HK', '2026-04-06', ['清明節翌日 substitute']],
  ['HK', '2026-04-07', ['復活節星期一翌日 substitute']],
  ['HK', '2027-02-09', ['農曆年初四 substitute']],
  ['HK', '2038-04-23', ['耶穌受難節 holiday']],
  ['HK', '2049-04-19', ['復活節星期一 holiday']],
  ['HK', '2011-10-01', []],
  ['MAINLAND', '2013-10-12', ['国庆节 makeupWork']],
  ['MAINLAND', '2022-12-31', ['元旦 holiday']],
  ['MAINLAND', '2012-05-02', []],
  ['MAINLAND', '2028-10-01', ['国庆节 festival']],
])('%s on %s has %j', (region, date, expected) => {
  expect(rowsOn(region, date)).toEqual(expected);
});

test('Japan has the days and kinds of the japanese-holidays package', () => {
  const KINDS = { 振替休日: 'substitute', 国民の休日: 'bridge' };
  for (let year = 1900; year <= 2100; year += 1) {
    const ours = holidays('JP', year).map(({ date, kind }) => [
      year,
      +date.slice(5, 7),
      +date.slice(8),
      kind,
    ]);
    const theirs = getHolidaysOf(year).map(({ month, date, name }) => [
      year,
      month,
      date,
      KINDS[name] ?? 'holiday',
    ]);
    expect(ours).toEqual(theirs);
  }
});

test('Japan has nothing before the law of July 1948', () => {
  expect(holidays('JP', 1947)).toEqual([]);
  expect(holidays('JP', 1948).map(({ date }) => date)).toEqual([
    '1948-09-23',
    '1948-11-03',
    '1948-11-23',
  ]);
});

test("China's festivals fall on the library's lunar dates", () => {
  const LUNAR_DATES = { 春節: [1, 1], 端午節: [5, 5], 中秋節: [8, 15], 重陽節: [9, 9] };
  fc.assert(
    fc.property(anyYear, fc.constantFrom(...Object.entries(LUNAR_DATES)), (year, [name, date]) => {
      const found = holidays('CN', year).filter((row) => row.name === name);
      expect(found.map((row) => row.date)).toEqual([
        Lunar.fromYmd(year, ...date)
          .getSolar()
          .toYmd(),
      ]);
    }),
  );
});

test('a festival near New Year can come twice in a Gregorian year', () => {
  const dates = holidays('CN', 2022).filter(({ name }) => name === '臘八節');
  expect(dates.map(({ date }) => date)).toEqual(['2022-01-10', '2022-12-30']);
});

test('only years after the last announced one are provisional', () => {
  const states = (region, year) => [
    ...new Set(holidays(region, year).map((row) => row.provisional)),
  ];
  expect(REGIONS.map((region) => states(region, 2027))).toEqual(REGIONS.map(() => [false]));
  expect(REGIONS.map((region) => states(region, 2028))).toEqual([
    [true],
    [false],
    [true],
    [true],
    [true],
  ]);
});

test('Taiwan has no official day off before 2017', () => {
  expect(holidays('TW', 2016).filter(({ kind }) => kind !== 'festival')).toEqual([]);
});

test('rows are valid, in order and in their year, and moved days off are lone weekdays', () => {
  fc.assert(
    fc.property(fc.constantFrom(...REGIONS), anyYear, (region, year) => {
      const rows = holidays(region, year);
      const dates = rows.map(({ date }) => date);
      expect(holidaySchema.array().parse(rows)).toEqual(rows);
      expect(dates).toEqual(dates.filter((date) => date.startsWith(year)).sort());
      for (const { date } of rows.filter(({ kind }) => kind === 'substitute')) {
        expect(region === 'HK' ? [1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5]).toContain(
          new Date(date).getUTCDay(),
        );
        expect(rows.filter((row) => row.date === date && isDayOff(row))).toHaveLength(1);
      }
    }),
  );
});

test.each([1899, 2101, 2024.5])('the year %d is refused', (year) => {
  expect(() => holidays('TW', year)).toThrow('outOfRange');
});

test('an official year keeps unknown notes, and names the moved days that have none', () => {
  const days = [
    { date: '2028-03-04', isDayOff: true, note: '' },
    { date: '2028-03-06', isDayOff: false, note: '' },
    { date: '2028-03-07', isDayOff: true, note: ' 示例紀念日 ' },
    { date: '2028-03-10', isDayOff: true, note: '' },
    { date: '2028-03-11', isDayOff: false, note: '' },
    { date: '2029-03-07', isDayOff: true, note: '補假' },
  ];
  const rows = taiwanRowsFromOfficial(2028, days, '2027-06-01');
  const source = { region: 'TW', provisional: false, revised: '2027-06-01' };

  expect(rows.filter(({ kind }) => kind !== 'festival')).toEqual([
    { date: '2028-03-07', name: '示例紀念日', kind: 'holiday', ...source },
    { date: '2028-03-10', name: '調整放假', kind: 'bridge', ...source },
    { date: '2028-03-11', name: '補行上班', kind: 'makeupWork', ...source },
  ]);
  expect(rows).toContainEqual({ date: '2028-08-08', name: '父親節', kind: 'festival', ...source });
  expect(replacesYear(rows, holidays('TW', 2028))).toBe(true);
});

test('a fetched year replaces the one in hand unless it is empty or older', () => {
  const inHand = holidays('TW', 2025);
  const revisedOn = (revised) => inHand.map((row) => ({ ...row, revised }));
  expect(replacesYear([], inHand)).toBe(false);
  expect(replacesYear(revisedOn('2024-06-30'), inHand)).toBe(false);
  expect(replacesYear(inHand, inHand)).toBe(true);
  expect(replacesYear(revisedOn('2025-12-01'), inHand)).toBe(true);
});

test("Taiwan's rows hold the festivals that it shares, whichever switch shows them", () => {
  expect(holidays('TW', 2026)).toContainEqual(
    expect.objectContaining({ date: '2026-08-19', name: '七夕', kind: 'festival' }),
  );
});
