import fc from 'fast-check';
import { SolarDay } from 'tyme4ts';

import {
  dateParts,
  FIRST_DATE,
  fromDayNumber,
  LAST_DATE,
  toDayNumber,
  toLunar,
  toSolar,
} from '@/engine';

import { isBeforeNewYear } from './lunar';

const lunar = (lunarYear, lunarMonth, lunarDay, isLeapMonth = false) => ({
  lunarYear,
  lunarMonth,
  lunarDay,
  isLeapMonth,
});
const anyDate = fc
  .integer({ min: toDayNumber(FIRST_DATE), max: toDayNumber(LAST_DATE) })
  .map(fromDayNumber);

test.each([
  ['2024-02-10', lunar(2024, 1, 1)],
  ['1938-08-10', lunar(1938, 7, 15)],
  ['1938-09-08', lunar(1938, 7, 15, true)],
  ['2033-12-22', lunar(2033, 11, 1, true)],
  ['2027-02-06', lunar(2027, 1, 1)],
  ['1900-01-01', lunar(1899, 12, 1)],
  ['2100-12-31', lunar(2100, 12, 1)],
])('%s converts both ways', (date, expected) => {
  expect(toLunar(date)).toEqual(expected);
  expect(toSolar(expected)).toBe(date);
});

test('any date equals tyme4ts and converts back to itself', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const peer = SolarDay.fromYmd(...date.split('-').map(Number)).getLunarDay();
      const month = peer.getLunarMonth();
      expect(toLunar(date)).toEqual(
        lunar(month.getYear(), month.getMonth(), peer.getDay(), month.isLeap()),
      );
      expect(toSolar(toLunar(date))).toBe(date);
    }),
    { numRuns: 300 },
  );
});

test.each([
  [lunar(2015, 9, 1, true), 'noLeapMonthInYear'],
  [lunar(2020, 5, 1, true), 'otherLeapMonth'],
  [lunar(2020, 4, 30, true), 'shortLunarMonth'],
  [lunar(2020, 13, 1), 'noSuchLunarDate'],
  [lunar(2020, 1, 0), 'noSuchLunarDate'],
  [lunar(27, 7, 15), 'outOfRange'],
  [lunar(1899, 11, 1), 'outOfRange'],
  [lunar(2100, 12, 2), 'outOfRange'],
])('refuses lunar %j as %s', (date, code) => {
  expect(() => toSolar(date)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['2023-02-30', 'noSuchSolarDate'],
  ['1900-02-29', 'noSuchSolarDate'],
  ['0027-08-10', 'outOfRange'],
  ['2101-01-01', 'outOfRange'],
  ['10 August', 'notADate'],
])('refuses solar %s as %s', (date, code) => {
  expect(() => toLunar(date)).toThrow(expect.objectContaining({ code }));
});

test('the short way to the lunar year agrees with the numbered months on every winter day', () => {
  const wrong = [];
  for (let year = 1900; year <= 2100; year += 1) {
    for (let day = 1; day <= 62; day += 1) {
      const date = new Date(Date.UTC(year, 0, day)).toISOString().slice(0, 10);
      if (isBeforeNewYear(dateParts(date)) !== toLunar(date).lunarYear < year) wrong.push(date);
    }
  }
  expect(wrong).toEqual([]);
});
