import { pillarsFrom, sampleCharts } from '@test/births';

import { placesOf } from './pillars';
import { strengthOf, weigh } from './strength';
import { findFollowing, findStructure } from './structure';

function judge(text) {
  const pillars = pillarsFrom(text);
  const weighing = weigh(placesOf(pillars));
  return { ...findStructure(pillars, weighing), following: findFollowing(pillars, weighing) };
}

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

test('following is a note beside the structure, and needs the hour', () => {
  expect(judge('己丑 丙子 丁亥 庚子')).toMatchObject({
    structure: '七殺格',
    following: '從官殺格',
  });
  expect(judge('己丑 丙子 丁亥 —').following).toBeNull();
  expect(judge('己丑 丙子 丁卯 庚子').following).toBeNull();
});

test('the bands are compared before rounding', () => {
  expect([44.99, 45, 54.99, 55].map(strengthOf)).toEqual([
    'weak',
    'balanced',
    'balanced',
    'strong',
  ]);
});

test('random charts are 42% strong, 19% balanced and 39% weak, and 7% may be following', () => {
  const charts = sampleCharts(5000);
  const missedBy = (percent, holds) =>
    Math.abs((100 * charts.filter(holds).length) / charts.length - percent);
  for (const [verdict, percent] of Object.entries({ strong: 42, balanced: 19, weak: 39 })) {
    expect(missedBy(percent, (chart) => chart.dayMasterStrength === verdict)).toBeLessThan(2.5);
  }
  expect(missedBy(7, (chart) => chart.following)).toBeLessThan(1.5);
});
