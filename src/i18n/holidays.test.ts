import { holidays, SOLAR_TERMS } from '@/engine';

import { cellTermText } from './calendar';
import { lunarMonthName } from './dates';
import { holidayNames, originalName, worshipNames } from './holidays';
import { translator, wordLists } from './instance';

const [hant, hans, en] = ['zh-Hant', 'zh-Hans', 'en'].map(translator);
const rows = Object.entries(wordLists.en.holidays.name).flatMap(([region, names]) =>
  Object.keys(names).map((name) => ({ region, name })),
);

test('every name for a cell fits the narrowest phone', () => {
  const inCells = (t) => [
    ...rows.map((row) => holidayNames(t, row).short),
    ...Object.keys(wordLists.en.holidays.worship).map((day) => worshipNames(t, day).short),
    ...SOLAR_TERMS.map((term) => cellTermText(t, term)),
  ];
  // No word has more than eight letters, and none is cut short with a full stop.
  const overflows = (name) => /[^ -]{9}|\./.test(name) || name.length > 20;

  expect([...inCells(hant), ...inCells(hans)].filter((name) => name.length > 3)).toEqual([]);
  expect(inCells(en).filter(overflows)).toEqual([]);
});

test.each(['示例.紀念日|甲', 'constructor', '{{year}} $t(common.ok)'])(
  'shows the unknown name %s as it came',
  (name) => {
    expect(holidayNames(en, { name, region: 'TW' })).toEqual({ full: name, short: name });
    expect(originalName(en, { name, region: 'JP' })).toBeUndefined();
  },
);

test('every Japanese holiday is translated, with its own name beside it', () => {
  for (const row of holidays('JP', 2026)) {
    expect([hant, hans, en].map((t) => originalName(t, row))).toEqual([
      row.name,
      row.name,
      row.name,
    ]);
  }
});

test('a leap month is named in its cell', () => {
  expect([hant, hans, en].map((t) => lunarMonthName(t, 6, true))).toEqual([
    '閏六月',
    '闰六月',
    'Leap Month 6',
  ]);
});

test('each region words its own days', () => {
  const named = (region, name, kind) => holidayNames(en, { region, name, kind }).full;
  expect(named('TW', '國慶日')).toBe('National Day (Double Tenth)');
  expect(named('HK', '國慶日')).toBe('National Day');
  expect(named('MAINLAND', '春节', 'makeupWork')).toBe('Make-up workday for Spring Festival');
});
