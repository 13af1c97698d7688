import { holidays, SOLAR_TERMS } from '@/engine';

import { cellMonthText, cellTermText } from './calendar';
import { holidayNames, japaneseName } from './holidays';
import { translator, wordLists } from './instance';

const [hant, hans, en] = ['zh-Hant', 'zh-Hans', 'en'].map(translator);
const rows = Object.keys(wordLists.en.holidays.name).map((name) => ({ name }));

test('every name for a cell fits the narrowest phone', () => {
  const inCells = (t) => [
    ...rows.map((row) => holidayNames(t, row).short),
    ...SOLAR_TERMS.map((term) => cellTermText(t, term)),
  ];
  // Seven letters a line, and one more where a narrow letter or a mark makes room.
  const overflows = (name) => !/^.{1,8}([ -].{1,8})?$/.test(name) || /[a-hk-z]{8}/i.test(name);

  expect([...inCells(hant), ...inCells(hans)].filter((name) => name.length > 3)).toEqual([]);
  expect(inCells(en).filter(overflows)).toEqual([]);
});

test.each(['示例.紀念日|甲', 'constructor', '{{year}} $t(common.ok)'])(
  'shows the unknown name %s as it came',
  (name) => {
    expect(holidayNames(en, { name })).toEqual({ full: name, short: name });
    expect(japaneseName(en, { name, region: 'JP' })).toBeUndefined();
  },
);

test('every Japanese holiday is translated, with its own name beside it', () => {
  for (const row of holidays('JP', 2026)) {
    expect([hant, hans, en].map((t) => japaneseName(t, row))).toEqual([
      row.name,
      row.name,
      row.name,
    ]);
  }
});

test('a leap month is named in its cell', () => {
  expect([hant, hans, en].map((t) => cellMonthText(t, 6, true))).toEqual([
    '閏六月',
    '闰六月',
    'Leap Mo. 6',
  ]);
});
