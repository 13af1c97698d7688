import { Solar } from 'lunar-javascript';

import { datesFrom, ROKUYO, rokuyo, toLunar } from '@/engine';

test.each([
  ['2027-02-06', '大安'],
  ['2027-02-07', '先勝'],
  ['2012-04-21', '先負'],
  ['2017-06-24', '大安'],
  ['2033-12-22', '大安'],
])('%s is %s', (date, expected) => {
  expect(rokuyo(date)).toBe(expected);
});

test("China's lunar date would be wrong on 659 days of 2000 to 2050", () => {
  const differing = datesFrom('2000-01-01', '2050-12-31').filter((date) => {
    const { lunarMonth, lunarDay } = toLunar(date);
    return rokuyo(date) !== ROKUYO[(lunarMonth + lunarDay) % 6];
  });
  expect(differing).toHaveLength(659);
  expect(differing.filter((date) => date.startsWith('2027'))).toEqual(
    datesFrom('2027-02-06', '2027-03-07'),
  );
});

test("it equals the library's where the two calendars agree", () => {
  const JAPANESE = { 先胜: '先勝', 先负: '先負', 佛灭: '仏滅' };
  for (const date of datesFrom('2027-03-08', '2027-05-31')) {
    const theirs = Solar.fromYmd(...date.split('-').map(Number))
      .getLunar()
      .getLiuYao();
    expect(rokuyo(date)).toBe(JAPANESE[theirs] ?? theirs);
  }
});

test('an impossible date is refused', () => {
  expect(() => rokuyo('2027-02-29')).toThrow('noSuchSolarDate');
  expect(() => rokuyo('2101-01-01')).toThrow('outOfRange');
});
