import { born, chartOf, pillarsFrom } from '@test/births';

import { annualFlow } from './flows';
import { flowFavour, judgeFlows } from './judgeFlows';
import { matterTiming, palaceEffect, signsOf } from './timing';

// 己巳 丁丑 己亥 己巳 favours Water and Wood, and not Earth. Its day's void is 辰巳.
const chart = chartOf('1990-02-03 10:00');
const pillar = (text) => pillarsFrom(text)[0];
const told = ({ characters, kind, others, completesSet }) =>
  `${characters.join('')}${kind} ${others.map(({ label }) => label)}${completesSet ? ' completed' : ''}`;
const yearIn = (annual, luck, natal = chart) =>
  judgeFlows(natal, { annual: pillar(annual), luck: luck && pillar(luck) })
    .at(-1)
    .effects.map(told);

test('2027 in the 甲戌 period', () => {
  const [luck, year] = judgeFlows(chart, { luck: pillar('甲戌'), annual: annualFlow(chart, 2027) });
  expect(luck).toMatchObject({ label: 'luck', tenGod: '正官', favour: { tone: 'even' } });
  expect(luck.effects.map(told)).toEqual(['甲己五合 year,day,hour', '丑戌相刑 month']);
  expect(year.effects.map(told)).toEqual([
    '丑未六沖 month',
    '丑戌未三刑 month,luck',
    '未戌六破 luck',
  ]);
  expect(year.hiddenStems.map(({ tenGod }) => tenGod)).toEqual(['比肩', '偏印', '七殺']);
  expect(year.spirits).toEqual(expect.arrayContaining(['太極貴人', '福星貴人', '華蓋']));
});

test.each([
  ['己亥', null, '己亥伏吟 day'],
  ['癸巳', null, '癸巳天剋地沖 day'],
  ['乙巳', null, '乙巳天剋地沖 day'],
  ['甲寅', null, '甲寅天合地合 day'],
  ['丁巳', null, '巳填實 year,hour'],
  ['甲戌', '甲戌', '甲戌歲運並臨 luck'],
  ['庚辰', '甲戌', '庚辰天剋地沖 luck'],
  ['丁酉', null, '巳酉丑三合 year,month,hour completed'],
  ['丙子', null, '亥子丑三會 month,day completed'],
  // The period and the year bring one branch each, so the year alone completes nothing.
  ['丁未', '乙卯', '亥卯未三合 day,luck'],
])('the year %s in the period %s brings %s', (annual, luck, effect) => {
  expect(yearIn(annual, luck)).toContain(effect);
});

test.each([
  ['丁巳', null, '天剋地沖', 'Fire feeds Earth'],
  ['丙寅', null, '天合地合', 'only the branches combine'],
  ['丁亥', null, '伏吟', 'only the branch is the same'],
  ['甲辰', '丙辰', '填實', 'no natal pillar has that void branch'],
  ['甲戌', '甲戌', '伏吟', 'that has its own name'],
])('the year %s in the period %s brings no %s: %s', (annual, luck, kind) => {
  expect(yearIn(annual, luck).join()).not.toContain(kind);
});

test("the day pillar's effects come first, and a month meets only the natal pillars", () => {
  expect(yearIn('壬申')[0]).toBe('申亥六害 day');
  const month = judgeFlows(chart, { luck: pillar('甲戌'), monthly: pillar('庚辰') }).at(-1);
  expect(month.effects.map(told)).toEqual(['丑辰六破 month']);
});

test('a flow is rated by its elements, except on a doubtful chart', () => {
  const tones = ['壬子', '戊辰', '庚午', '甲戌'].map(
    (text) => flowFavour(chart, pillar(text)).tone,
  );
  expect(tones).toEqual(['good', 'demanding', 'even', 'even']);
  expect(flowFavour(chartOf('1990-02-16 16:00'), pillar('壬子'))).toBeNull();
});

test('a clash outranks a bond, and each palace has its own', () => {
  expect(told(palaceEffect(chart, pillar('乙巳')))).toBe('巳亥六沖 day');
  expect(told(palaceEffect(chart, pillar('丙子'), 'month'))).toBe('子丑六合 month');
  expect(palaceEffect(chart, pillar('丙子'), 'year')).toBeUndefined();
});

test("the spouse's star is wealth for a man, and the officer for a woman", () => {
  expect(signsOf(chart, 'M', 'romance', pillar('壬寅')).gods).toEqual(['正財']);
  expect(signsOf(chart, 'F', 'romance', pillar('壬寅')).gods).toEqual(['正官']);
});

test('only the years with most signs stand out, and none before the person is old enough', () => {
  const timing = (matter, ...years) =>
    matterTiming(
      chart,
      born('1990-02-03'),
      matter,
      years.map((year) => annualFlow(chart, year)),
    );
  // 辛亥 carries the Travel Horse, and clashes the year branch.
  expect(timing('move', 2029, 2030, 2031)).toMatchObject({
    stirred: [{ year: 2031, signs: { count: 2 } }],
    standsOut: true,
    tone: 'good',
  });
  expect(timing('move', 2031).standsOut).toBe(false);
  expect(timing('marriage', 2002, 2003)).toMatchObject({ examined: [], stirred: [], tone: null });
});
