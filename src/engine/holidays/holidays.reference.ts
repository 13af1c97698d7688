import { referenceRows } from '@test/reference';

import { holidays, isDayOff, taiwanRowsFromOfficial } from '@/engine';

const years = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

test("Japan equals the Cabinet Office's list, date for date and name for name", () => {
  // The list calls substitute and citizens' holidays 休日, and words three days of 2019 its own way.
  const LISTED_AS = {
    '2019-05-01': '休日（祝日扱い）',
    '2019-10-14': '体育の日（スポーツの日）',
    '2019-10-22': '休日（祝日扱い）',
  };
  const official = referenceRows('syukujitsu.csv', 'shift_jis').map((row) => {
    const [date, name] = Object.values(row);
    return [date.replace(/\b\d\b/g, '0$&').replaceAll('/', '-'), name];
  });
  const ours = years(1955, 2027)
    .flatMap((year) => holidays('JP', year))
    .map(({ date, name, kind }) => [date, LISTED_AS[date] ?? (kind === 'holiday' ? name : '休日')]);

  expect(official).toHaveLength(1067);
  expect(ours).toEqual(official);
});

describe.each(years(2017, 2027))("Taiwan's office calendar of %i", (year) => {
  const official = referenceRows('taiwan-office-calendar.csv')
    .filter(({ date }) => date.startsWith(year))
    .map(({ date, is_day_off, note }) => ({ date, isDayOff: is_day_off === '1', note }));
  const rows = holidays('TW', year);

  test('has the same days off and the same workdays', () => {
    const marked = rows.filter(({ kind }) => kind !== 'festival');
    expect(new Map(marked.map((row) => [row.date, isDayOff(row)]))).toEqual(
      new Map(official.map((day) => [day.date, day.isDayOff])),
    );
  });

  test('imports as the very rows that the rules give', () => {
    expect(taiwanRowsFromOfficial(year, official, rows[0].revised)).toEqual(rows);
  });
});

test("the mainland equals the State Council's notices, row for row", () => {
  const official = referenceRows('mainland-days-off.csv').map(Object.values);
  const ours = years(1900, 2100)
    .flatMap((year) => holidays('MAINLAND', year))
    .filter(({ kind }) => kind !== 'festival')
    .map((row) => [row.date, isDayOff(row) ? '1' : '0', row.name]);

  expect(official).toHaveLength(679);
  expect(ours).toEqual(official);
});

test('Hong Kong equals the gazetted lists, date for date and name for name', () => {
  // Two of the feed's names end in a stray control character.
  const official = referenceRows('hong-kong-holidays.csv').map(({ date, name }) => [
    date,
    name.replace('\x80', ''),
  ]);
  const ours = years(2012, 2027).flatMap((year) => holidays('HK', year));

  expect(official).toHaveLength(273);
  expect(ours.map(({ date, name }) => [date, name])).toEqual(official);
});
