import { born, chartOf, pillarsText } from '@test/births';

import { ganzhiText } from '../cycle';
import { buildChart } from './build';
import { examineBirth } from './edge';

const kinds = (chart) => chart.notes.map(({ kind }) => kind);

test('the worked example, a man born on 1990-02-03 at 10:00', () => {
  const chart = chartOf('1990-02-03 10:00');
  const row = (read) => chart.pillars.map(read).join(' ');
  expect(pillarsText(chart)).toBe('己巳 丁丑 己亥 己巳');
  expect(row((p) => p.tenGod)).toBe('比肩 偏印 日主 比肩');
  expect(row((p) => p.hiddenStems.map(({ stem }) => stem).join(''))).toBe(
    '丙庚戊 己癸辛 壬甲 丙庚戊',
  );
  expect(row((p) => p.nayin)).toBe('大林木 澗下水 平地木 大林木');
  expect(row((p) => p.lifeStage)).toBe('帝旺 墓 胎 帝旺');
  expect(row((p) => p.voidPair.join(''))).toBe('戌亥 申酉 辰巳 戌亥');
  expect(chart.pillars.map((p) => p.spirits.join(' '))).toEqual([
    '羊刃 驛馬 空亡',
    '太極貴人 華蓋',
    '飛刃 驛馬 正學堂 空亡',
    '羊刃 驛馬 金神 空亡',
  ]);
  expect(chart).toMatchObject({
    // 亥 halves the hour's 巳, which leaves 4.05, 19, 52.2, 7.15 and 13.2 points of 95.6.
    elementStrength: { wood: 4.2, fire: 19.9, earth: 54.6, metal: 7.5, water: 13.8 },
    // The wet 丑 withholds 7.2: (64 + 9) / (95.6 + 9).
    score: 69.8,
    favourable: ['水', '木'],
    unfavourable: ['土'],
    dayMasterStrength: 'strong',
    isProvisional: false,
    structure: '偏財格',
    following: null,
    luck: { direction: 'backward', years: 9, months: 5, days: 27, startDate: '1999-07-30' },
  });
  expect(chart.luckPeriods[0]).toEqual({
    startAge: 9,
    startYear: 1999,
    stem: '丙',
    branch: '子',
    tenGod: '正印',
    branchTenGod: '偏財',
  });
  expect(chart.alternative).toBeUndefined();
});

test.each([
  ['the day turns at 23:00', '2001-03-10 23:30', '辛巳 辛卯 癸酉 壬子', ['lateNight']],
  ['and not before', '2001-03-10 22:59', '辛巳 辛卯 壬申 辛亥', []],
  ['nor again at midnight', '2001-03-11 00:30', '辛巳 辛卯 癸酉 壬子', []],
  ['after 立春, before New Year', '1985-02-10 12:00', '乙丑 戊寅 庚辰 壬午', ['afterSpring']],
  ['on the eve of the latest New Year', '1985-02-19 12:00', '乙丑 戊寅 己丑 庚午', ['afterSpring']],
  ['on New Year itself', '1985-02-20 12:00', '乙丑 戊寅 庚寅 壬午', []],
  ['after New Year, before 立春', '2023-01-25 12:00', '壬寅 癸丑 癸未 戊午', ['beforeSpring']],
  [
    'on the day of 立春, before its instant',
    '2024-02-04 10:00',
    '癸卯 乙丑 戊戌 丁巳',
    ['beforeSpring'],
  ],
  ['the first minute of the range', '1900-01-01 00:00', '己亥 丙子 甲戌 甲子', ['beforeSpring']],
  ['the last minute of the range', '2100-12-31 23:59', '庚申 戊子 戊申 壬子', ['lateNight']],
])('%s', (_, when, pillars, notes) => {
  const chart = chartOf(when);
  expect(pillarsText(chart)).toBe(pillars);
  expect(kinds(chart)).toEqual(notes);
});

test('the month turns at the term, not at midnight', () => {
  expect(ganzhiText(chartOf('1995-08-08 07:30').pillars[1])).toBe('癸未');
  expect(ganzhiText(chartOf('1995-08-08 07:53').pillars[1])).toBe('甲申');
});

test('an unknown hour is not read as midnight', () => {
  const chart = chartOf('1990-06-15');
  expect(pillarsText(chart)).toBe('庚午 壬午 辛亥 —');
  expect(chart.extraPillars).toEqual({
    胎元: { stem: '癸', branch: '酉' },
    命宮: null,
    身宮: null,
  });
  expect(chart.isProvisional).toBe(true);
  expect(chart.luck).toEqual({ ...chartOf('1990-06-15 12:00').luck, isApproximate: true });
});

test('an hour with no minute counts as minute 0', () => {
  expect(chartOf('1990-06-15 09')).toEqual(chartOf('1990-06-15 09:00'));
});

test.each([
  [born('2023-02-30 10:00'), 'noSuchSolarDate'],
  [born('0027-08-10 10:00'), 'outOfRange'],
  [born('27-08-10 10:00'), 'notADate'],
  [born('1899-12-31 23:59'), 'outOfRange'],
  [born('2101-01-01 00:00'), 'outOfRange'],
  [born('1990-02-03 24:00'), 'notATime'],
  [born('1990-02-03 10:60'), 'notATime'],
  [born('1990-02-03', { birthHour: -1 }), 'notATime'],
  [born('1990-02-03', { birthHour: 9.5 }), 'notATime'],
  [born('1990-02-03', { birthHour: NaN }), 'notATime'],
  [born('1990-02-03 10:00', { timeZone: 'Asia/Nowhere' }), 'unknownTimeZone'],
  [born('1990-02-03 10:00', { timeZone: 'constructor' }), 'unknownTimeZone'],
  [born('1990-02-03 10:00', { longitude: 181 }), 'unknownTimeZone'],
  [born('1990-02-03 10:00', { longitude: NaN }), 'unknownTimeZone'],
  [born('1990-02-03 10', { longitude: 121.5 }), 'solarTimeNeedsMinute'],
])('refuses %j as %s', (birth, code) => {
  expect(() => buildChart(birth)).toThrow(expect.objectContaining({ code }));
});

describe('the 夜子時 school', () => {
  const lateZi = 'sameDay';

  test.each([
    ['1990-02-03 23:30', {}, '己巳 丁丑 己亥 丙子', '己巳 丁丑 庚子 丙子'],
    ['1996-05-20 23:40', {}, '丙子 癸巳 丁巳 壬子', '丙子 癸巳 戊午 壬子'],
    ['1996-05-20 23', { byDoubleHour: true }, '丙子 癸巳 丁巳 壬子', '丙子 癸巳 戊午 壬子'],
    // In summer time, this is 23:30 on the 15th, a 辛未 day.
    [
      '1988-07-16 00:30',
      { timeZone: 'Asia/Shanghai' },
      '戊辰 己未 辛未 庚子',
      '戊辰 己未 壬申 庚子',
    ],
  ])('%s %j is %s, and by default %s', (when, more, bySchool, byDefault) => {
    const chart = chartOf(when, { ...more, lateZi });
    expect(pillarsText(chart)).toBe(bySchool);
    expect(kinds(chart)).toContain('lateZi');
    expect(pillarsText(chartOf(when, more))).toBe(byDefault);
    expect(kinds(chartOf(when, more))).not.toContain('lateZi');
    expect(examineBirth(born(when, more)).asksLateZi).toBe(true);
  });

  test.each([
    ['1996-05-20 22:59', {}],
    ['1996-05-21 00:00', {}],
    ['1996-05-20', {}],
    ['1988-07-15 23:30', { timeZone: 'Asia/Shanghai' }],
  ])('changes nothing for %s %j', (when, more) => {
    expect(chartOf(when, { ...more, lateZi })).toEqual(chartOf(when, more));
    expect(examineBirth(born(when, more)).asksLateZi).toBe(false);
  });
});
