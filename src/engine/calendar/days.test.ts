import fc from 'fast-check';
import { LunarYear, Solar } from 'lunar-javascript';

import { calendarDay, ganzhiText, lunarMonthsOf, monthGrid, SOLAR_TERMS } from '@/engine';

import { termDay, termSeconds } from './adapter';

const ganzhiOf = (date) => Object.values(calendarDay(date).ganzhi).map(ganzhiText);

test("every year's months equal the library's own", () => {
  for (let year = 1899; year <= 2100; year += 1) {
    const theirs = LunarYear.fromYear(year).getMonthsInYear();
    expect(
      lunarMonthsOf(year).map((m) => [
        m.isLeapMonth ? -m.lunarMonth : m.lunarMonth,
        m.firstDay,
        m.days,
      ]),
    ).toEqual(
      theirs.map((m) => [m.getMonth(), m.getFirstJulianDay() - 2_440_588, m.getDayCount()]),
    );
  }
});

test("every term's quick day is the day of its exact instant", () => {
  const terms = Array.from({ length: 203 * 24 }, (_, step) => 1899 * 24 + step);
  expect(terms.filter((term) => termDay(term) !== Math.floor(termSeconds(term) / 86_400))).toEqual(
    [],
  );
});

test("a grid is whole weeks from Sunday, with the library's lunar dates, terms and ganzhi", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1901, max: 2099 }),
      fc.integer({ min: 1, max: 12 }),
      (year, month) => {
        const grid = monthGrid(year, month);
        const first = Solar.fromYmd(year, month, 1);
        expect(grid.length % 7).toBe(0);
        expect(grid.filter((day) => day.isInMonth)).toHaveLength(
          new Date(Date.UTC(year, month, 0)).getUTCDate(),
        );
        grid.forEach(({ date, day, isWeekend, lunar, term }, index) => {
          const solar = first.next(index - first.getWeek());
          const peer = solar.getLunar();
          expect([date, day, isWeekend]).toEqual([
            solar.toYmd(),
            solar.getDay(),
            [0, 6].includes(index % 7),
          ]);
          expect([lunar.lunarMonth, lunar.lunarDay]).toEqual([
            Math.abs(peer.getMonth()),
            peer.getDay(),
          ]);
          expect(SOLAR_TERMS.includes(term)).toBe(peer.getJieQi() !== '');
          expect(ganzhiOf(date)).toEqual([
            peer.getYearInGanZhiByLiChun(),
            peer.getMonthInGanZhi(),
            peer.getDayInGanZhi(),
          ]);
        });
      },
    ),
    { numRuns: 30 },
  );
});

test('a grid names its terms', () => {
  const terms = monthGrid(2026, 9).filter(({ term }) => term);
  expect(terms.map(({ day, term }) => [day, term])).toEqual([
    [7, '白露'],
    [23, '秋分'],
  ]);
});

test('a grid has no day outside the range', () => {
  expect(monthGrid(1900, 1).slice(0, 2)).toMatchObject([null, { date: '1900-01-01' }]);
  expect(monthGrid(2100, 12).slice(-2)).toMatchObject([{ date: '2100-12-31' }, null]);
  expect(() => monthGrid(2101, 1)).toThrow('outOfRange');
  expect(() => monthGrid(2026, 13)).toThrow('noSuchSolarDate');
});

test('the ganzhi turn on the day of 立春, whose time is given', () => {
  expect(ganzhiOf('2024-02-03')).toEqual(['癸卯', '乙丑', '丁酉']);
  expect(ganzhiOf('2024-02-04')).toEqual(['甲辰', '丙寅', '戊戌']);
  expect(calendarDay('2024-02-04')).toMatchObject({
    lunar: { lunarYear: 2023 },
    term: { name: '立春', time: '16:27' },
    dayOfTerm: 1,
  });
  expect(calendarDay('1900-01-01')).toMatchObject({ term: { name: '冬至' }, dayOfTerm: 11 });
});

test('a week can begin on Monday', () => {
  const ends = (year, month) => [0, -1].map((place) => monthGrid(year, month, 1).at(place).date);
  expect(ends(2027, 2)).toEqual(['2027-02-01', '2027-02-28']);
  expect(ends(2027, 8)).toEqual(['2027-07-26', '2027-09-05']);
});
