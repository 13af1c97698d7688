import { daysToOffer, emptyDraft, inCalendar, resolveDraft, withParts } from './dateDraft';

const lunar = (year, month, day, isLeapMonth = false) => ({
  calendar: 'lunar',
  year,
  month,
  day,
  isLeapMonth,
});
const solar = (year, month, day) => ({ calendar: 'solar', year, month, day, isLeapMonth: false });

test('a partial date has no outcome yet', () => {
  expect(resolveDraft({ ...emptyDraft(), year: 1990 })).toEqual({});
});

test('the leap flag picks the other month of the same number', () => {
  expect(resolveDraft(lunar(1938, 7, 15)).date).toBe('1938-08-10');
  expect(resolveDraft(lunar(1938, 7, 15, true)).date).toBe('1938-09-08');
});

test('a day that stops existing is named, never moved', () => {
  expect(resolveDraft(withParts(solar(2023, 1, 30), { month: 2 })).error.code).toBe(
    'noSuchSolarDate',
  );
  expect(resolveDraft(withParts(lunar(2020, 4, 30), { isLeapMonth: true })).error.code).toBe(
    'shortLunarMonth',
  );
});

test('a leap tick outlasts a change of year, and is named while it cannot be', () => {
  const moved = withParts(lunar(1938, 7, 15, true), { year: 1939 });
  expect(resolveDraft(moved).error.code).toBe('noLeapMonthInYear');
  expect(resolveDraft(withParts(moved, { year: 1938 })).date).toBe('1938-09-08');
  expect(withParts(lunar(1938, 7, 15, true), { day: 16 }).isLeapMonth).toBe(true);
});

test('an impossible date becomes no date in the other calendar', () => {
  expect(inCalendar(lunar(2026, 4, 30), 'solar')).toEqual(solar(2026));
  expect(inCalendar(solar(2023, 2, 29), 'lunar')).toEqual(lunar(2023));
});

test('switching calendars keeps the day', () => {
  expect(inCalendar(solar(1938, 9, 8), 'lunar')).toEqual(lunar(1938, 7, 15, true));
  expect(inCalendar(lunar(1899, 12, 1), 'solar')).toEqual(solar(1900, 1, 1));
});

test('only days that exist are offered', () => {
  expect(
    [lunar(2020, 4), lunar(2020, 4, 1, true), solar(1900, 2), emptyDraft()].map(daysToOffer),
  ).toEqual([30, 29, 28, 31]);
});
