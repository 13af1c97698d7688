import { pillarsFrom, sampleCharts } from '@test/births';

import { judgementOn } from './judge';
import { shownScore, strengthOf } from './strength';
import { FOLLOWINGS } from './terms';

const judge = (text) => judgementOn(pillarsFrom(text));

test.each([
  ['甲寅 丁卯 甲辰 丙寅', '曲直格', 'the season of wood is whole'],
  ['甲寅 丁卯 甲辰 庚午', '月刃格', 'but an officer stem spoils it'],
  ['甲寅 丁卯 甲辰 —', '月刃格', 'and it needs the hour'],
  ['戊戌 己未 戊辰 癸丑', '稼穡格', 'all four branches are earth'],
  ['丁卯 乙巳 丁卯 乙巳', '從旺格', 'only fire and wood, more of it fire'],
  ['壬子 壬子 甲子 甲子', '從強格', 'only water and wood, more of it water'],
  ['戊辰 壬戌 甲辰 己巳', '化氣格', '甲 and 己 combine in an earth month'],
  ['己巳 甲戌 甲辰 己巳', '偏財格', 'but not with a second of either'],
  ['戊辰 壬戌 甲寅 己巳', '偏財格', 'nor with a root'],
  ['庚申 戊寅 甲申 壬申', '建祿格', '寅 is the 祿 of 甲'],
  ['庚申 戊寅 乙酉 甲申', '月劫格', 'and the blade of the yin stem 乙'],
  ['甲子 丙寅 辛酉 戊子', '正財格', 'the main stem shows'],
  ['己巳 丙寅 辛酉 戊子', '正官格', 'the second stem shows'],
  ['丁巳 壬寅 辛酉 己丑', '正財格', 'a stem of the same element is not the same stem'],
])('%s is %s: %s', (pillars, structure) => {
  expect(judge(pillars).structure).toBe(structure);
});

test.each([
  ['癸丑 甲子 丁亥 庚子', '從官殺格', null, 'no root, and one stem supports'],
  ['癸丑 甲子 丁亥 —', '七殺格', '從官殺格', 'only possibly, without the hour'],
  ['己丑 丙子 丁亥 庚子', '七殺格', '從官殺格', 'output shows against the officer'],
  ['己丑 丙子 丁卯 庚子', '七殺格', null, 'a branch supports'],
  ['甲申 丙子 丁亥 庚子', '七殺格', null, 'two stems support'],
  ['丁卯 壬寅 癸卯 丙辰', '從兒格', null, 'the one root is taken'],
  ['戊戌 己未 乙丑 丙戌', '從財格', null, 'a yin day master yields despite a slight root'],
  ['己丑 辛未 甲戌 戊辰', '正財格', '從財格', 'a yang one does not'],
])('%s is %s, and possibly %s: %s', (pillars, structure, following) => {
  expect(judge(pillars)).toMatchObject({ structure, following });
});

test('the bands are compared before rounding', () => {
  expect([44.99, 45, 54.99, 55].map(strengthOf)).toEqual([
    'weak',
    'balanced',
    'balanced',
    'strong',
  ]);
});

test('random charts are 38% strong, 18% balanced and 44% weak; 2.2% follow, and 7.8% may', () => {
  const charts = sampleCharts(5000);
  const missedBy = (percent, holds) =>
    Math.abs((100 * charts.filter(holds).length) / charts.length - percent);
  for (const [verdict, percent] of Object.entries({ strong: 38, balanced: 18, weak: 44 })) {
    expect(missedBy(percent, (chart) => chart.dayMasterStrength === verdict)).toBeLessThan(2.5);
  }
  expect(missedBy(7.8, (chart) => chart.following)).toBeLessThan(1.5);
  expect(missedBy(2.2, (chart) => FOLLOWINGS.includes(chart.structure))).toBeLessThan(0.8);
  expect(missedBy(36, (chart) => chart.doubt)).toBeLessThan(3);
});

test('a score is never rounded up into the next band', () => {
  expect([44.96, 45.04, 54.99, 55, 59.95, 69.96].map(shownScore)).toEqual([
    44.9, 45, 54.9, 55, 59.9, 70,
  ]);
});
