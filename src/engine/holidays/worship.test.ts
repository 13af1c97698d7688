import { datesFrom, toSolar, worshipDaysOn } from '@/engine';

const on = (lunarYear, lunarMonth, lunarDay, isLeapMonth = false) =>
  worshipDaysOn(toSolar({ lunarYear, lunarMonth, lunarDay, isLeapMonth }));

test('a lunar year has each of the fifty once, a leap year too', () => {
  const named = datesFrom('2028-01-26', '2029-02-12')
    .flatMap((date) => worshipDaysOn(date))
    .filter((day) => day !== '作牙');
  expect(named).toHaveLength(50);
  expect(new Set(named).size).toBe(50);
  expect(worshipDaysOn('2027-03-26')).toEqual(['觀世音菩薩']);
});

test('a month with no 30th keeps that day on the 29th', () => {
  expect(worshipDaysOn('2025-09-21')).toEqual(['地藏王菩薩']);
  expect([on(2027, 7, 29), on(2027, 7, 30)]).toEqual([[], ['地藏王菩薩']]);
});

test('作牙 runs from 頭牙 to 尾牙, through a leap month', () => {
  expect([on(2028, 1, 16), on(2028, 2, 2), on(2028, 5, 16, true), on(2028, 12, 16)]).toEqual([
    [],
    ['福德正神', '濟公活佛'],
    ['作牙'],
    ['尾牙'],
  ]);
});

test('a day that is listed as a festival is not listed again', () => {
  expect(worshipDaysOn('2027-03-09', ['頭牙'])).toEqual(['濟公活佛']);
});
