import { chartOf, pillarsText } from '@test/births';

import { fromDayNumber, solarTerms, toDayNumber } from '../calendar';
import { ganzhiText } from '../cycle';
import { assumedPillars } from './notes';

const timeZone = 'Asia/Taipei';
const dayOf = ({ pillars }) => ganzhiText(pillars[2]);
const kinds = ({ notes }) => notes.map(({ kind }) => kind);

describe('an unknown hour after a 節 that falls past 23:00', () => {
  test('is in the next day, whether chosen or only a candidate', () => {
    expect(dayOf(chartOf('1984-02-04', { timeZone, termSide: 'after' }))).toBe('己巳');
    expect(dayOf(chartOf('1984-02-04', { timeZone, termSide: 'before' }))).toBe('戊辰');
    const { alternative } = chartOf('1984-02-04', { timeZone });
    expect(pillarsText(alternative)).toBe('甲子 丙寅 己巳 —');
    expect(assumedPillars(alternative)).toEqual(['year', 'month', 'day']);
  });

  test('goes by standard time', () => {
    const chart = chartOf('1948-05-05', { timeZone, termSide: 'after' });
    expect(chart.notes[0].time).toBe('23:52');
    expect(dayOf(chart)).toBe(dayOf(chartOf('1948-05-05 12:00')));
  });

  test('goes by the minute that was asked about', () => {
    // 芒種 was at 22:59:56.
    const chart = chartOf('1914-06-06', { timeZone: 'Asia/Tokyo', termSide: 'after' });
    expect(chart.notes).toMatchObject([{ time: '23:00' }, { kind: 'lateNight' }]);
  });

  test('is so on every day of 1901–2049 whose 節 is at 22:59 or later', () => {
    const dates = Array.from({ length: 149 }, (_, n) => solarTerms(1901 + n))
      .flat()
      .filter(({ time }, n) => n % 2 === 0 && time >= '22:59')
      .map(({ date }) => date)
      // On a summer or wartime clock, a few more fall past midnight.
      .filter((date) => chartOf(date, { timeZone }).alternative);
    expect(dates).toHaveLength(67);
    expect(dates.map((date) => dayOf(chartOf(date, { timeZone, termSide: 'after' })))).toEqual(
      dates.map((date) => dayOf(chartOf(`${fromDayNumber(toDayNumber(date) + 1)} 12:00`))),
    );
  });
});

test('an hour with no minute that spans two 時辰 names both', () => {
  const inSingapore = (when) => chartOf(when, { timeZone: 'Asia/Singapore' });
  // The wartime clock ran an hour and a half fast, so 10:00–10:59 is 08:30–09:29.
  expect(inSingapore('1943-05-20 10').notes).toContainEqual({
    kind: 'twoHours',
    clock: '10:30',
    first: '辰',
    second: '巳',
  });
  expect(assumedPillars(inSingapore('1943-05-20 00'))).toEqual(['hour', 'day']);
  expect(kinds(inSingapore('1943-05-20 11'))).toEqual(['wartime']);
  expect(kinds(inSingapore('1943-05-20 10:00'))).toEqual(['wartime']);
});

test('an unknown hour says that it assumes a birth before 23:00, where a later one is possible', () => {
  expect(chartOf('1990-06-15').notes).toEqual([
    { kind: 'dayAssumed', pillar: { stem: '壬', branch: '子' } },
  ]);
  expect(kinds(chartOf('1990-02-04', { termSide: 'before' }))).not.toContain('dayAssumed');
  // A day of summer time ends at 23:00 standard time.
  expect(kinds(chartOf('1975-07-15', { timeZone }))).toEqual([]);
});

test('an undecided candidate does not say on which side of 立春 the birth was', () => {
  expect(kinds(chartOf('1990-02-04').alternative)).toEqual(['termUncertain']);
  expect(kinds(chartOf('2024-02-04 16'))).toEqual(['termUncertain']);
  expect(kinds(chartOf('1990-02-04', { termSide: 'before' }))).toContain('beforeSpring');
});

test('a 時辰 gives only an approximate start of luck', () => {
  expect(chartOf('1990-02-03 09', { byDoubleHour: true }).luck.isApproximate).toBe(true);
  expect(chartOf('1990-02-03 09:00').luck.isApproximate).toBe(false);
});

// 立春 1990 was at 10:14 on 4 February, UTC+8.
test.each([
  ['America/New_York', '1990-02-03 22:00', [{ date: '1990-02-03', time: '21:14', side: 'after' }]],
  ['America/New_York', '1990-02-04', [{ date: '1990-02-03', time: '21:14', side: 'after' }]],
  ['Asia/Tokyo', '1990-02-04 10:40', [{ date: '1990-02-04', time: '11:14', side: 'before' }]],
  ['America/New_York', '1990-02-03 20:00', []],
  ['America/New_York', '1990-02-04 11:00', []],
  ['Asia/Taipei', '1990-02-04 10:40', []],
])('in %s, %s notes the local time of the 節 as %j', (zone, when, notes) => {
  const chart = chartOf(when, { timeZone: zone });
  expect(chart.notes.filter(({ kind }) => kind === 'termAbroad')).toMatchObject(notes);
});
