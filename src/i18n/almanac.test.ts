import { Converter } from 'opencc-js';

import { calendarDay, dayAlmanac, fromDayNumber } from '@/engine';

import { avoidText, clashText } from './almanac';
import { translator } from './instance';

const [hant, hans, en] = ['zh-Hant', 'zh-Hans', 'en'].map(translator);

test('words the clash as an almanac does', () => {
  const day = dayAlmanac('2024-02-10');
  expect(clashText(hant, day)).toBe('沖狗（戊戌）煞南');
  expect(clashText(hans, day)).toBe('冲狗（戊戌）煞南');
  expect(clashText(en, day)).toBe('Clashes with the Dog (戊戌 Wù-Xū)\nEvil direction: South');
});

test('reads 諸事不宜 beside real activities as everything else', () => {
  expect(avoidText(en, dayAlmanac('2025-02-14'))).toBe('Everything else');
});

test('every word of all 720 cells is in each language and its script', () => {
  const cells = new Set();
  const keys = new Set();
  for (let day = 0; cells.size < 720; day += 1) {
    const date = fromDayNumber(day);
    const { month, day: pillar } = calendarDay(date).ganzhi;
    const almanac = dayAlmanac(date);
    const words = {
      activity: [...almanac.suitable, ...almanac.avoid],
      luckySpirit: almanac.luckySpirits,
      balefulSpirit: almanac.balefulSpirits,
      hourSpirit: almanac.hours.map(({ spirit }) => spirit),
      direction: Object.values(almanac.directions),
      evilDirection: [almanac.evilDirection],
      caution: almanac.caution ? [almanac.caution] : [],
    };
    cells.add(month.branch + pillar.stem + pillar.branch);
    for (const [list, terms] of Object.entries(words)) {
      for (const term of terms) keys.add(`almanac.${list}.${term}`);
    }
  }
  const simplify = Converter({ from: 'tw', to: 'cn' });
  const isWrong = (key) =>
    !/^[A-Z][A-Za-z ’.-]+$/.test(en(key)) ||
    /[a-z醜兇衝鹹幹]/.test(hant(key) + hans(key)) ||
    simplify(hans(key)) !== hans(key) ||
    (!key.includes('caution') && simplify(hant(key)) !== hans(key));

  expect(keys.size).toBeGreaterThan(280);
  expect([...keys].filter(isWrong)).toEqual([]);
});
