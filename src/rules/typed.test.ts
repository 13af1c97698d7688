import fc from 'fast-check';

import { resolveDraft, typedDraft } from './dateDraft';
import { readTypedTime } from './typedTime';

const dateOf = (typed, calendar = 'solar') => resolveDraft(typedDraft(typed, calendar)).date;

test.each([
  '19900203',
  '1990/2/3',
  ' １９９０－０２－０３ ',
  '1990.2.3',
  '1990 2 3',
  '1990 年 2 月 3 號',
  '西元1990年2月3日',
  '一九九〇年二月三日',
  '民國79年2月3日',
  '民国七十九年二月三日',
  '民國790203',
  'ROC 79/2/3',
  '3 Feb 1990',
  'February 3rd, 1990',
  '農曆1990年1月8日',
  '民國79年正月初八',
])('%j is 1990-02-03', (typed) => {
  expect(dateOf(typed)).toBe('1990-02-03');
});

test.each([
  ['25/12/1990', '1990-12-25'],
  ['12/25/1990', '1990-12-25'],
  ['21st August 1990', '1990-08-21'],
  ['民國元年1月1日', '1912-01-01'],
  ['民前1年10月10日', '1911-10-10'],
  ['民國1130210', '2024-02-10'],
  ['1938年閏七月十五', '1938-09-08'],
  ['2023年臘月廿三', '2024-02-02'],
])('%j is %s', (typed, date) => {
  expect(dateOf(typed)).toBe(date);
});

test('plain numbers are of the calendar that is chosen', () => {
  expect(dateOf('19900108', 'lunar')).toBe('1990-02-03');
  expect(dateOf('國曆 1990/1/8', 'lunar')).toBe('1990-01-08');
});

test.each([
  ['79/2/3', 'shortYear'],
  ['27年8月10日', 'shortYear'],
  ['1990111', 'runTogether'],
  ['790203', 'runTogether'],
  ['03021990', 'runTogether'],
  ['3/2/1990', 'dayOrMonth'],
  ['1990/2', 'unreadable'],
  ['1990/13/3', 'unreadable'],
  ['昭和1990/2/3', 'unreadable'],
  ['1850/2/3', 'outOfRange'],
])('%j is no date: %s', (typed, problem) => {
  expect(typedDraft(typed, 'solar').problem).toBe(problem);
  expect(dateOf(typed)).toBeUndefined();
});

test('any day reads back in each common spelling', () => {
  const range = { min: new Date('1912-01-01'), max: new Date('2100-12-31'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), (day) => {
      const iso = day.toISOString().slice(0, 10);
      const spellings = ['zh-TW', 'zh-TW-u-ca-roc', 'en-US', 'en-GB'].map((locale) =>
        day.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' }),
      );
      for (const typed of [iso.replaceAll('-', ''), ...spellings]) expect(dateOf(typed)).toBe(iso);
    }),
  );
});

test.each([
  ['10:30', 10, 30],
  ['１０：３０', 10, 30],
  ['0930', 9, 30],
  ['930', 9, 30],
  ['23', 23, undefined],
  ['下午三點半', 15, 30],
  ['晚上11點05分', 23, 5],
  ['中午12點整', 12, 0],
  ['凌晨兩點多', 2, undefined],
  ['12:10 AM', 0, 10],
  ['3.45 p.m.', 15, 45],
])('the time %j is hour %i, minute %s', (typed, hour, minute) => {
  expect(readTypedTime(typed)).toEqual({ typed, hour, minute });
});

test.each([
  ['24:10', 'midnight'],
  ['晚上12點', 'midnight'],
  ['半夜2點', 'midnight'],
  ['10:75', 'unreadable'],
  ['25:00', 'unreadable'],
  ['15:00 am', 'unreadable'],
  ['soon', 'unreadable'],
])('%j is no time: %s', (typed, problem) => {
  expect(readTypedTime(typed)).toEqual({ typed, problem });
});
