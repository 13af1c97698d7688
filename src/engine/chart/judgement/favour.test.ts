import { chartOf, pillarsText, sampleCharts } from '@test/births';

import { balanceOf, favourOf } from './balance';

const charts = sampleCharts(2000);
const having = (test) => charts.filter(test).map((chart) => [chart, balanceOf(chart)]);
const REGULAR = /^(正|偏|七|食|傷|建|月)/;

test.each([
  // Earth is strong through its own kind, so it wants officer, output and wealth.
  ['1990-02-03 10:00', '己巳 丁丑 己亥 己巳', '木金水', '土火'],
  // Wood is strong through Water, which Metal would only feed.
  ['1992-08-15 23:00', '壬申 戊申 甲子 甲子', '土火', '水木'],
  // Earth is weak in winter.
  ['1948-11-09 05:00', '戊子 癸亥 戊戌 乙卯', '火土', '木水金'],
])('%s, %s, wants %s and not %s', (when, pillars, favourable, unfavourable) => {
  const chart = chartOf(when);
  expect(pillarsText(chart)).toBe(pillars);
  expect(balanceOf(chart)).toMatchObject({
    favourable: [...favourable],
    unfavourable: [...unfavourable],
  });
});

test('a dominant element is followed, although the day master is strong', () => {
  const found = having(({ structure }) => structure === '炎上格');
  expect(found).not.toEqual([]);
  for (const [, balance] of found) {
    expect(balance).toMatchObject({ favourable: ['火', '木'], unfavourable: ['水', '金'] });
  }
});

test('甲 or 己 transformed into Earth wants Earth and Fire, and not Wood', () => {
  const found = having(
    ({ structure, pillars }) => structure === '化氣格' && '甲己'.includes(pillars[2].stem),
  );
  expect(found).not.toEqual([]);
  for (const [, balance] of found) {
    expect(balance).toMatchObject({ favourable: ['土', '火'], unfavourable: ['木'] });
  }
});

test('a balanced winter chart that is short of Fire wants it', () => {
  const found = having(
    ({ dayMasterStrength, structure, pillars, elementStrength }) =>
      dayMasterStrength === 'balanced' &&
      REGULAR.test(structure) &&
      '亥子丑'.includes(pillars[1].branch) &&
      elementStrength.fire < 20,
  );
  expect(new Set(found.map(([, { favourable }]) => favourable.join('')))).toEqual(new Set('火'));
});

test('no element is both wanted and unwanted', () => {
  const favours = charts
    .map(balanceOf)
    .flatMap((balance) => balance.unfavourable.map((element) => favourOf(balance, element)));
  expect(new Set(favours)).toEqual(new Set(['unfavourable']));
});
