import { chartOf, pillarsFrom, sampleCharts } from '@test/births';

import { ganzhiText, placeOf, SIXTY } from '../../cycle';
import { spiritReason, spiritsCarried, starsOn } from './place';
import { SPIRITS } from './register';

function starsIn(text, direction = 'forward') {
  const places = pillarsFrom(text).map((pillar) => pillar && placeOf(pillar));
  return starsOn(places, direction);
}

/** The pillars, of Year, Month, Day and Hour, that carry a star. */
const landings = (spirit, text, direction) =>
  starsIn(text, direction)
    .map((stars, position) => (stars.includes(spirit) ? 'YMDH'[position] : ''))
    .join('');

/** A star, a chart with the pillars that carry it, and a near miss, often another school's rule. */
const CASES = [
  ['天乙貴人', '丙子 庚寅 庚申 丁丑', 'H', '丙子 庚寅 庚申 戊寅'],
  ['太極貴人', '甲寅 丙寅 戊辰 己未', 'DH', '甲寅 丙寅 戊寅 庚申'],
  ['文昌貴人', '甲子 丙寅 丙寅 癸巳', 'H', '乙丑 戊寅 丙寅 癸巳'],
  ['天廚貴人', '甲子 丙寅 甲子 己巳', 'H', '甲子 丙寅 甲子 庚午'],
  ['福星貴人', '丁亥 壬寅 丁卯 辛亥', 'YH', '丁卯 壬寅 丁卯 庚戌'],
  ['金輿', '甲子 丙寅 甲子 戊辰', 'H', '甲子 丙寅 甲子 己巳'],
  ['國印貴人', '甲子 丙寅 甲子 甲戌', 'H', '甲子 丙寅 甲子 乙亥'],
  ['祿神', '乙丑 戊子 甲子 丙寅', 'H', '甲子 丙子 乙丑 戊寅'],
  ['羊刃', '甲子 丙子 乙丑 戊寅', 'H', '甲子 丙子 乙丑 庚辰'],
  ['飛刃', '甲子 丙寅 乙丑 甲申', 'H', '甲子 丙寅 乙丑 丙戌'],
  ['紅艷煞', '甲子 丙寅 乙丑 壬午', 'H', '甲子 丙寅 乙丑 甲申'],
  ['流霞', '丙子 庚寅 甲子 癸酉', 'H', '甲子 丙寅 丙子 丁酉'],
  ['驛馬', '甲子 丙寅 庚午 甲申', 'MH', '甲子 丁卯 甲子 壬申'],
  ['桃花', '丁卯 壬寅 甲午 甲子', 'YH', '甲子 丁卯 甲子 庚午'],
  ['將星', '甲子 丙子 乙丑 戊寅', 'M', '甲子 丙寅 庚午 己卯'],
  ['華蓋', '甲辰 丙寅 甲子 丙寅', 'Y', '甲辰 丙寅 乙丑 戊寅'],
  ['劫煞', '甲子 丙寅 甲子 己巳', 'H', '甲子 丙寅 甲子 乙亥'],
  ['亡神', '甲子 丙寅 甲子 乙亥', 'H', '甲子 丙寅 甲子 己巳'],
  ['紅鸞', '甲子 丁卯 乙丑 丙子', 'M', '乙丑 己卯 甲子 丁卯'],
  ['天喜', '甲子 癸酉 乙丑 丙子', 'M', '乙丑 乙酉 甲子 癸酉'],
  ['孤辰', '乙亥 戊寅 甲子 甲子', 'M', '甲寅 丙寅 甲子 丙寅'],
  ['寡宿', '乙亥 丙戌 甲子 甲子', 'M', '甲寅 甲戌 甲子 甲戌'],
  ['災煞', '甲子 庚午 乙丑 丙子', 'M', '乙丑 壬午 甲子 庚午'],
  ['勾絞煞', '甲子 丁卯 甲子 甲子', 'M', '甲子 癸酉 甲子 甲子'],
  ['喪門', '甲子 丙寅 甲子 甲子', 'M', '甲子 甲戌 甲子 甲子'],
  ['弔客', '甲子 甲戌 甲子 甲子', 'M', '甲子 丙寅 甲子 甲子'],
  ['披麻', '甲子 癸酉 甲子 甲子', 'M', '甲子 丁卯 甲子 甲子'],
  ['元辰', '甲子 辛未 甲子 甲子', 'M', '甲子 己巳 甲子 甲子'],
  ['天德貴人', '甲申 丁卯 甲子 壬申', 'YH', '甲子 丙寅 庚午 丙子'],
  ['天德合', '壬子 壬寅 甲子 甲子', 'YM', '甲子 丙寅 乙亥 丙子'],
  ['月德貴人', '甲子 丙寅 甲子 甲子', 'M', '乙丑 戊寅 甲子 己巳'],
  ['月德合', '甲子 丙寅 辛丑 戊子', 'D', '甲子 丙寅 癸酉 壬子'],
  ['德秀貴人', '甲子 己巳 庚午 辛巳', 'DH', '甲子 己巳 丙子 戊子'],
  ['天醫', '乙丑 戊寅 甲子 甲子', 'Y', '丁卯 壬寅 甲子 甲子'],
  ['血刃', '甲子 丁卯 辛未 戊子', 'D', '甲子 丁卯 乙丑 丙子'],
  ['天赦日', '甲子 丁卯 戊寅 壬子', 'D', '戊寅 乙卯 甲午 甲子'],
  ['四廢日', '甲子 丙子 丁巳 庚子', 'D', '甲子 丙寅 丁巳 庚子'],
  ['天轉日', '甲子 壬申 辛酉 戊子', 'D', '甲子 壬申 癸酉 辛酉'],
  ['地轉日', '甲子 己巳 戊午 壬子', 'D', '甲子 己巳 丙午 戊子'],
  ['魁罡', '甲子 丙寅 庚辰 庚辰', 'D', '庚辰 戊寅 戊辰 壬子'],
  ['十靈日', '甲子 丙寅 癸未 壬子', 'D', '癸未 甲寅 癸巳 壬子'],
  ['六秀日', '甲子 丙寅 己丑 甲子', 'D', '己丑 丙寅 丁丑 庚子'],
  ['陰差陽錯', '甲子 丙寅 辛卯 戊子', 'D', '辛卯 庚寅 己卯 甲子'],
  ['十惡大敗', '甲子 丙寅 己丑 甲子', 'D', '己丑 丙寅 乙丑 丙子'],
  ['孤鸞煞', '甲子 丙寅 辛亥 戊子', 'D', '辛亥 庚寅 癸亥 壬子'],
  ['八專日', '甲子 丙寅 丁未 庚子', 'D', '丁未 壬寅 乙未 丙子'],
  ['九醜日', '甲子 丙寅 丁酉 庚子', 'D', '丁酉 壬寅 乙卯 丙子'],
  ['金神', '甲子 丙寅 己巳 癸酉', 'DH', '乙丑 己卯 甲子 丁卯'],
  ['學堂', '甲子 己巳 甲子 甲子', 'M', '辛巳 庚寅 辛巳 戊子'],
  ['正學堂', '甲子 丙寅 辛巳 戊子', 'D', '辛巳 癸巳 甲子 甲子'],
  ['詞館', '甲子 丙寅 甲申 甲子', 'D', '甲子 壬申 甲子 甲子'],
  ['正詞館', '甲子 壬申 甲子 甲子', 'M', '壬申 戊申 甲子 乙丑'],
  ['童子煞', '甲子 丙寅 庚午 丙子', 'DH', '甲子 庚午 甲子 丙寅'],
  ['天羅', '丙寅 庚寅 甲戌 乙亥', 'D', '甲子 丙寅 甲戌 乙亥'],
  ['地網', '丙子 庚寅 甲辰 己巳', 'D', '丙寅 庚寅 甲辰 己巳'],
  ['天羅地網', '甲辰 丙寅 己巳 己巳', 'YDH', '甲子 戊辰 甲子 己巳'],
  ['空亡', '甲子 甲戌 甲戌 壬申', 'MDH', '甲子 丙寅 甲子 壬申'],
  ['三奇貴人', '壬子 癸卯 辛丑 戊子', 'D', '辛丑 壬辰 癸丑 壬子'],
  ['拱祿', '甲子 丙寅 丁巳 丁未', 'D', '甲子 丙寅 丁未 乙巳'],
];

test('there is a case for each of the 59 stars', () => {
  expect(CASES.map(([spirit]) => spirit)).toEqual(SPIRITS);
  expect(SPIRITS).toHaveLength(59);
});

describe.each(CASES)('%s', (spirit, chart, pillars, miss) => {
  test(`is on ${pillars} of ${chart}`, () => expect(landings(spirit, chart)).toBe(pillars));
  test(`is not in ${miss}`, () => expect(landings(spirit, miss)).toBe(''));
});

test('元辰 follows the gender', () => {
  expect(landings('元辰', '甲子 己巳 辛未 戊子', 'backward')).toBe('M');
  expect(landings('元辰', '甲子 己巳 辛未 戊子', 'forward')).toBe('D');
});

test('三奇貴人 may end on the hour, but needs its stems adjacent and in order', () => {
  expect(landings('三奇貴人', '戊子 乙卯 丙子 丁酉')).toBe('D');
  expect(landings('三奇貴人', '乙丑 己卯 丙子 丁酉')).toBe('');
  expect(landings('三奇貴人', '丁丑 丙午 乙丑 丁丑')).toBe('');
});

test('a rule that needs the hour does not fire without it', () => {
  expect(landings('三奇貴人', '戊子 乙卯 丙子 —')).toBe('');
  expect(landings('拱祿', '甲子 丙寅 癸亥 —')).toBe('');
});

test('stars are as common as the explanations say', () => {
  const charts = sampleCharts(5000).map(({ pillars }) => pillars.flatMap(({ spirits }) => spirits));
  const share = (spirit) => charts.filter((stars) => stars.includes(spirit)).length / charts.length;
  expect(Math.abs(charts.flat().length / charts.length - 20)).toBeLessThan(1.5);
  expect(Math.abs(share('德秀貴人') - 0.88)).toBeLessThan(0.025);
  expect(Math.abs(share('童子煞') - 0.6)).toBeLessThan(0.025);
});

test("a pillar from outside carries a chart's stars, less those of the day and hour alone", () => {
  const chart = chartOf('1990-02-03 10:00');
  const [horse, noble, commander] = pillarsFrom('乙亥 甲子 庚辰');
  expect(spiritsCarried(chart, horse)).toEqual(expect.arrayContaining(['驛馬', '學堂', '天德合']));
  expect(spiritsCarried(chart, noble)).toEqual(
    expect.arrayContaining(['天乙貴人', '桃花', '天醫']),
  );
  expect(spiritsCarried(chart, commander)).not.toContain('魁罡');
});

test('flows carry 41 of the stars, each with the target that the flow has', () => {
  const carried = sampleCharts(40).flatMap((chart) =>
    SIXTY.flatMap((flow) =>
      spiritsCarried(chart, flow).map((spirit) => ({ flow, ...spiritReason(chart, flow, spirit) })),
    ),
  );
  expect(carried.filter(({ flow, matched }) => !ganzhiText(flow).includes(matched))).toEqual([]);
  expect(new Set(carried.map(({ spirit }) => spirit)).size).toBe(41);
});
