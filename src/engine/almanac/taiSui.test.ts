import fc from 'fast-check';
import { Solar } from 'lunar-javascript';

import { birthYears, ganzhiText, TAI_SUI_RELATIONS, taiSuiYear } from '@/engine';

test.each([
  [2026, '馬 鼠 馬 牛 兔', '雞'],
  [2027, '羊 牛 牛狗 鼠 狗', '龍'],
  [2028, '猴 虎 虎蛇 豬 蛇', ''],
])('in %i, 值沖刑害破 fall on %s', (year, expected, alsoCounted) => {
  const { animals, sideClashes } = taiSuiYear(year);
  const having = (relation) =>
    animals.flatMap(({ animal, relations }) => (relations.includes(relation) ? animal : []));
  expect(TAI_SUI_RELATIONS.map((relation) => having(relation).join('')).join(' ')).toBe(expected);
  expect(sideClashes.join('')).toBe(alsoCounted);
});

const yearsOf = (birthSolar, birthHour, more) =>
  birthYears({ birth: { gender: 'F', birthSolar, birthHour, birthMinute: 0, ...more } });

test.each([
  ['1996-02-10', 12, {}, ['鼠 spring', '豬 newYear']],
  ['2023-01-25', 12, {}, ['虎 spring', '兔 newYear']],
  ['1990-02-04', null, {}, ['馬 spring', '蛇 otherSide']],
  ['1990-02-04', null, { termSide: 'after' }, ['馬 spring']],
  ['1990-02-03', 20, { timeZone: 'America/Los_Angeles' }, ['馬 spring']],
  ['1990-01-10', 12, {}, ['蛇 spring']],
])('a birth on %s at %s with %j is %j', (date, hour, more, expected) => {
  expect(yearsOf(date, hour, more).map(({ animal, by }) => `${animal} ${by}`)).toEqual(expected);
});

test("early in the year, both pillars equal the library's", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2100 }), fc.nat(60), (year, days) => {
      const solar = Solar.fromYmdHms(year, 1, 1, 12, 0, 30).next(days);
      const lunar = solar.getLunar();
      const expected = new Set([lunar.getYearInGanZhiExact(), lunar.getYearInGanZhi()]);
      expect(yearsOf(solar.toYmd(), 12).map(({ pillar }) => ganzhiText(pillar))).toEqual([
        ...expected,
      ]);
    }),
  );
});

test.each([27, 1990.5, NaN])('the year %s is refused', (year) => {
  const outOfRange = expect.objectContaining({ code: 'outOfRange' });
  expect(() => birthYears({ birthYear: year })).toThrow(outOfRange);
  expect(() => taiSuiYear(year)).toThrow(outOfRange);
});
