import fc from 'fast-check';

import { anyBirth, born } from '@test/births';

import { fromDayNumber, solarTerms, toDayNumber } from '../calendar';
import { ganzhiText } from '../cycle';
import { ageGroupOn, agesOn } from './ages';
import { buildChart } from './build';
import { hourChoices } from './hourChoices';
import { judgementOf } from './judgement/judge';
import { natalFacts } from './natalFacts';

const factsOf = (when, more) => natalFacts(born(when, more), buildChart(born(when, more)));

test('a birth between New Year and 立春 has two animals', () => {
  // 小寒 was at 22:33 on 5 January.
  expect(factsOf('1990-02-03 10:00')).toEqual({
    term: '小寒',
    daysSinceTerm: 28,
    isApproximate: false,
    ruler: '己',
    otherRuler: null,
    animal: '蛇',
    lunarAnimal: '馬',
  });
});

// 立春 2024 was at 16:27:07 on 4 February, and 戊 rules its first seven days.
test.each([
  ['2024-02-11 16:26', {}, { daysSinceTerm: 6, ruler: '戊', otherRuler: null }],
  ['2024-02-11 16:28', {}, { daysSinceTerm: 7, ruler: '丙', otherRuler: null }],
  ['2024-02-11', {}, { isApproximate: true, ruler: '戊', otherRuler: '丙' }],
  ['2024-02-04', { termSide: 'after' }, { term: '立春', daysSinceTerm: 0, isApproximate: false }],
  ['2024-02-04', { termSide: 'before' }, { term: '小寒', ruler: '己' }],
])('%s %j has %j', (when, more, facts) => {
  expect(factsOf(when, more)).toMatchObject(facts);
});

test('each stem takes over its month after so many whole days, from 小寒 on', () => {
  const months = solarTerms(2024)
    .filter((_, n) => n % 2 === 0)
    .map(({ date }) => {
      const rulers = Array.from(
        { length: 29 },
        (_, n) => factsOf(`${fromDayNumber(toDayNumber(date) + n)} 23:59`).ruler,
      );
      return [...new Set(rulers)].map((stem) => stem + rulers.indexOf(stem)).join('');
    });
  // prettier-ignore
  expect(months).toEqual([
    '癸0辛9己12', '戊0丙7甲14', '甲0乙10', '乙0癸9戊12', '戊0庚5丙14', '丙0己10丁19',
    '丁0乙9己12', '戊0壬10庚13', '庚0辛10', '辛0丁9戊12', '戊0甲7壬12', '壬0癸10',
  ]);
});

test.each([
  ['2027-02-05', '2027-02-04', null],
  ['2027-02-05', '2027-02-05', { actual: 0, nominal: 1 }],
  ['2027-02-05', '2027-02-06', { actual: 0, nominal: 2 }],
  ['1990-01-11', '2027-03-01', { actual: 37, nominal: 39 }],
  ['2000-02-29', '2001-02-28', { actual: 0, nominal: 2 }],
  ['2000-02-29', '2001-03-01', { actual: 1, nominal: 2 }],
])('born on %s, the ages on %s are %j', (birthday, date, ages) => {
  expect(agesOn(birthday, date)).toEqual(ages);
});

test('an age group turns on the birthday, also past 2100', () => {
  const dates = ['2050-05-31', '2068-05-31', '2068-06-01', '2120-06-01'];
  expect(dates.map((date) => ageGroupOn('2050-06-01', date))).toEqual([
    'unborn',
    'child',
    'adult',
    'elder',
  ]);
});

describe('the twelve hours of an unknown hour', () => {
  test('are judged as the chart that each would give', () => {
    for (const any of fc.sample(anyBirth, 30)) {
      const birth = { ...any, birthHour: null, birthMinute: null, termSide: 'after' };
      const choices = hourChoices(birth, buildChart(birth));
      expect(choices.map(({ branch }) => branch).join('')).toBe('子丑寅卯辰巳午未申酉戌亥');
      for (const { birthHour, judgement } of choices.filter((one) => one.birthHour !== null)) {
        expect(judgement).toEqual(
          judgementOf(buildChart({ ...birth, birthHour, byDoubleHour: true })),
        );
      }
    }
  });

  test('leave out those across a 節 from the candidate', () => {
    // 立春 was at 10:14, within 巳.
    const birth = born('1990-02-04');
    const chart = buildChart(birth);
    const possible = (candidate) =>
      hourChoices(birth, candidate)
        .filter(({ birthHour }) => birthHour !== null)
        .map(ganzhiText)
        .join(' ');
    expect(possible(chart.alternative)).toBe('丙子 丁丑 戊寅 己卯 庚辰 辛巳');
    expect(possible(chart)).toBe('辛巳 壬午 癸未 甲申 乙酉 丙戌 丁亥');
  });
});
