import { chartOf, pillarsFrom, pillarsText, sampleCharts } from '@test/births';

import { FAVOUR_METHODS, favourOf } from './favour';
import { judgementOf, judgementOn } from './judge';

const judgements = sampleCharts(3000).map(judgementOf);

test.each([
  // Earth is strong with no output. Its resource, Fire, is spared in winter.
  ['1990-02-03 10:00', '己巳 丁丑 己亥 己巳', '水木', '土'],
  // Wood is strong through Water, and Earth is there to check that.
  ['1992-08-15 23:00', '壬申 戊申 甲子 甲子', '土火', '水木'],
  // Earth is weak in winter, and Water is its rival.
  ['1948-11-09 05:00', '戊子 癸亥 戊戌 乙卯', '土火', '水木'],
])('%s, %s, wants %s and not %s', (when, pillars, favourable, unfavourable) => {
  const chart = chartOf(when);
  expect(pillarsText(chart)).toBe(pillars);
  expect(chart).toMatchObject({ favourable: [...favourable], unfavourable: [...unfavourable] });
});

test.each([
  ['甲寅 丁卯 甲辰 丙寅', '火木', '金土', 'dominant Wood has an outlet'],
  [
    '丁卯 乙巳 丁卯 乙巳',
    '火木',
    '水金',
    'overwhelming Fire has none, and the season spares nothing',
  ],
  ['戊辰 壬戌 甲辰 己巳', '土火', '木', 'it is transformed into Earth'],
  ['戊戌 己未 乙丑 丙戌', '土火', '水木', 'it follows wealth'],
  ['癸丑 甲子 丁亥 庚子', '水金', '木火', 'it follows the officer'],
  ['甲寅 丁卯 甲寅 庚午', '火土', '水木', 'it is strong, with output'],
  ['庚申 乙酉 甲申 丙寅', '水火', '土金', 'the officer presses, and output shows'],
  ['庚申 乙酉 甲申 乙亥', '水木', '土金', 'the officer presses, and no output shows'],
  ['丙午 甲午 甲午 丙寅', '水木', '土火', 'output drains it'],
])('%s wants %s and not %s: %s', (pillars, favourable, unfavourable) => {
  expect(judgementOn(pillarsFrom(pillars))).toMatchObject({
    favourable: [...favourable],
    unfavourable: [...unfavourable],
  });
});

test('a balanced winter chart leans to Fire, and has nothing against it', () => {
  const found = sampleCharts(1000).filter(
    ({ dayMasterStrength, structure, pillars }) =>
      dayMasterStrength === 'balanced' &&
      structure !== '化氣格' &&
      '亥子丑'.includes(pillars[1].branch),
  );
  expect(found).not.toEqual([]);
  for (const chart of found) {
    expect(chart).toMatchObject({
      favourable: expect.arrayContaining(['火']),
      unfavourable: [],
      doubt: 'near',
    });
  }
});

test('every method is used, and none names an element twice', () => {
  expect(new Set(judgements.map(({ method }) => method))).toEqual(new Set(FAVOUR_METHODS));
  const favours = judgements.flatMap((one) =>
    one.unfavourable.map((element) => favourOf(one, element)),
  );
  expect(new Set(favours)).toEqual(new Set(['unfavourable']));
  expect(judgements.filter(({ favourable: [first, second] }) => first === second)).toEqual([]);
});
