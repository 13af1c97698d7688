import { holidays, isRedDay, nextBreak, observancesByDate, standingOf } from '@/engine';

const on = (date, regions) =>
  observancesByDate(regions.flatMap((region) => holidays(region, +date.slice(0, 4)))).get(date);
const listed = (date, regions) =>
  on(date, regions).rows.map(({ region, name }) => `${region} ${name}`);

test('a make-up workday is black even when Japan is off work', () => {
  const day = on('2023-09-23', ['TW', 'JP']);
  expect(day).toMatchObject({ isMakeupWork: true, offIn: ['JP'] });
  expect(isRedDay(true, day)).toBe(false);
  expect(isRedDay(true, on('2023-09-23', ['JP']))).toBe(true);
});

test("any region's day off is red, and a festival never is by itself", () => {
  expect(isRedDay(false, on('2026-09-22', ['TW', 'JP']))).toBe(true);
  expect(isRedDay(false, on('2026-09-25', ['CN']))).toBe(false);
  expect(isRedDay(true, undefined)).toBe(true);
  expect(on('2027-01-01', ['TW', 'CN', 'JP']).offIn).toEqual(['TW', 'JP']);
});

test('a festival of two regions is listed once, and days off come first', () => {
  expect(listed('2026-09-25', ['TW', 'CN'])).toEqual(['TW 中秋節']);
  expect(listed('2026-03-03', ['TW', 'CN'])).toEqual(['CN 元宵節']);
  expect(listed('2026-03-20', ['TW', 'CN', 'JP'])).toEqual(['JP 春分の日', 'TW 頭牙', 'CN 龍抬頭']);
});

test.each([
  ['TW', 2016, 'unlisted'],
  ['TW', 2017, 'official'],
  ['TW', 2028, 'provisional'],
  ['MAINLAND', 2007, 'unlisted'],
  ['MAINLAND', 2027, 'official'],
  ['MAINLAND', 2028, 'unlisted'],
  ['HK', 2028, 'provisional'],
  ['JP', 1947, 'unlisted'],
  ['JP', 2027, 'official'],
  ['JP', 2028, 'provisional'],
])('%s in %i is %s', (region, year, standing) => {
  expect(standingOf(holidays(region, year))).toBe(standing);
});

test('with China off, a traditional festival stays only as a day off', () => {
  expect(listed('2026-09-25', ['TW'])).toEqual(['TW 中秋節']);
  expect(on('2026-08-19', ['TW'])).toBeUndefined();
  expect(listed('2026-08-19', ['TW', 'CN'])).toEqual(['CN 七夕']);
  const stored = { date: '2026-08-19', region: 'TW', name: '七夕', kind: 'festival' };
  expect(observancesByDate([stored]).size).toBe(0);
});

test('a festival that regions name differently is listed once, with all that are off', () => {
  expect(on('2027-02-06', ['TW', 'CN', 'HK', 'MAINLAND']).rows).toMatchObject([
    { name: '春節', regions: ['TW', 'HK', 'MAINLAND'] },
  ]);
});

test("the mainland's workday is black, but not on Taiwan's holiday", () => {
  expect(isRedDay(true, on('2020-10-10', ['MAINLAND']))).toBe(false);
  const both = on('2020-10-10', ['TW', 'MAINLAND']);
  expect(both).toMatchObject({ offIn: ['TW'], workIn: ['MAINLAND'] });
  expect(isRedDay(true, both)).toBe(true);
});

test.each([
  ['2024-01-02', { holiday: { name: '除夕', date: '2024-02-09' }, days: 7 }],
  ['2024-02-15', { holiday: { name: '和平紀念日' }, days: 1 }],
])('the next break after %s', (date, expected) => {
  expect(nextBreak(observancesByDate(holidays('TW', 2024)), date)).toMatchObject(expected);
});
