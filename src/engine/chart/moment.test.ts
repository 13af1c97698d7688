import { born, chartOf, pillarsText } from '@test/births';

import { examineBirth } from './edge';

const dayAndHour = (chart) => pillarsText(chart).slice(6);
const at = (timeZone, more) => ({ timeZone, ...more });
const LOS_ANGELES = 'America/Los_Angeles';

describe('the birthplace', () => {
  test.each([
    ['Asia/Shanghai', '1988-07-15 09:30', '辛未 壬辰', 'summerTime', '08:30'],
    ['Asia/Taipei', '1975-07-15 07:20', '壬戌 癸卯', 'summerTime', '06:20'],
    ['Asia/Taipei', '1940-06-15 09:30', '己丑 戊辰', 'wartime', '08:30'],
    ['Asia/Singapore', '1943-06-15 10:00', '甲辰 戊辰', 'wartime', '08:30'],
  ])('%s %s is %s', (zone, when, pillars, kind, standard) => {
    const chart = chartOf(when, at(zone));
    expect(dayAndHour(chart)).toBe(pillars);
    expect(chart.notes).toEqual([{ kind, clock: when.slice(11), standard }]);
    expect(examineBirth(born(when, at(zone))).notes).toEqual(chart.notes);
  });

  test('gives the year and month by the true instant, and the rest by its own clock', () => {
    expect(pillarsText(chartOf('1990-02-04 10:40', at('Asia/Tokyo')))).toBe('己巳 丁丑 庚子 辛巳');
    expect(pillarsText(chartOf('1990-02-03 20:00', at(LOS_ANGELES)))).toBe('庚午 戊寅 己亥 甲戌');
  });

  test('gives the luck start by the true instant', () => {
    expect(chartOf('1988-07-15 09:30', at('Asia/Shanghai')).luck).toEqual(
      chartOf('1988-07-15 08:30').luck,
    );
  });

  test('turns the day at 23:00 standard time', () => {
    const shanghai = (when) => dayAndHour(chartOf(when, at('Asia/Shanghai')));
    expect(shanghai('1988-07-15 23:30')).toBe('辛未 己亥');
    expect(shanghai('1988-07-16 00:30')).toBe('壬申 庚子');
  });

  test('does not move the day of an unknown hour', () => {
    const chart = chartOf('1988-07-15', at(LOS_ANGELES, { longitude: -118.24 }));
    expect(dayAndHour(chart)).toBe('辛未 —');
    expect(chart.notes).toEqual([]);
  });
});

describe('a 時辰 picked by name', () => {
  const named = (when, more) => chartOf(when, { byDoubleHour: true, ...more });

  test('is never shifted', () => {
    const chart = named('1940-06-15 09', at('Asia/Taipei', { longitude: 104 }));
    expect(dayAndHour(chart)).toBe('己丑 己巳');
    expect(chart.notes).toEqual([]);
  });

  test('can be either half of 子', () => {
    expect(dayAndHour(named('2001-03-10 23'))).toBe('癸酉 壬子');
    expect(dayAndHour(named('2001-03-10 00'))).toBe('壬申 庚子');
  });
});

describe('when the clocks change', () => {
  test('a skipped time is named, and read on the clock from before', () => {
    const chart = chartOf('2021-03-14 02:30', at(LOS_ANGELES));
    expect(chart.notes).toEqual([{ kind: 'skippedTime', clock: '02:30' }]);
    expect(chart.pillars[3].branch).toBe('丑');
  });

  test.each([
    [undefined, '子'],
    ['first', '子'],
    ['second', '丑'],
  ])('a repeated time answered %s is the %s hour', (repeatedHour, branch) => {
    const birth = at(LOS_ANGELES, { repeatedHour });
    const chart = chartOf('2021-11-07 01:30', birth);
    expect(chart.pillars[3].branch).toBe(branch);
    expect(chart.notes).toContainEqual({
      kind: 'repeatedTime',
      clock: '01:30',
      answer: repeatedHour ?? null,
    });
    expect(examineBirth(born('2021-11-07 01:30', birth)).asksRepeatedHour).toBe(true);
  });

  test.each([
    ['2021-03-14 01:59', []],
    ['2021-03-14 02:00', ['skippedTime']],
    ['2021-03-14 02:59', ['skippedTime']],
    ['2021-03-14 03:00', ['summerTime']],
    ['2021-11-07 00:59', ['summerTime']],
    ['2021-11-07 01:00', ['repeatedTime', 'summerTime']],
    ['2021-11-07 01:59', ['repeatedTime', 'summerTime']],
    ['2021-11-07 02:00', []],
  ])('%s has the notes %j', (when, kinds) => {
    expect(examineBirth(born(when, at(LOS_ANGELES))).notes.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('an answer is ignored when the time did not repeat', () => {
    expect(chartOf('2021-11-07 00:30', at(LOS_ANGELES, { repeatedHour: 'second' }))).toEqual(
      chartOf('2021-11-07 00:30', at(LOS_ANGELES)),
    );
  });
});

describe('true solar time', () => {
  test('Chengdu at 11:30 is 10:26 by the Sun', () => {
    const chart = chartOf('2000-06-15 11:30', at('Asia/Shanghai', { longitude: 104.07 }));
    expect(dayAndHour(chart)).toBe('甲辰 己巳');
    expect(chart.notes).toEqual([{ kind: 'solarTime', clock: '11:30', solar: '10:26' }]);
    expect(dayAndHour(chartOf('2000-06-15 11:30', at('Asia/Shanghai')))).toBe('甲辰 庚午');
  });

  // The equation of time's four yearly turning points (−14:13, +3:40, −6:32, +16:26) and two zeros.
  test.each([
    ['2001-02-11', '11:46'],
    ['2001-04-15', '12:00'],
    ['2001-05-14', '12:04'],
    ['2001-07-26', '11:53'],
    ['2001-09-01', '12:00'],
    ['2001-11-03', '12:16'],
  ])("noon on a zone's own meridian on %s is %s", (date, solar) => {
    expect(examineBirth(born(`${date} 12:00`, { longitude: 120 })).notes[0].solar).toBe(solar);
  });

  test('counts summer time once, west of Greenwich too', () => {
    // 12:00 standard time, 7 minutes east of the meridian, when the equation of time is zero.
    const { notes } = examineBirth(
      born('2001-09-01 13:00', at(LOS_ANGELES, { longitude: -118.25 })),
    );
    expect(notes.at(-1)).toEqual({ kind: 'solarTime', clock: '13:00', solar: '12:07' });
  });

  test('can move the birth to the day before or the day after, and says so', () => {
    const urumqi = chartOf('2000-06-15 00:30', { longitude: 87.6 });
    expect(dayAndHour(urumqi)).toBe('癸卯 癸亥');
    expect(urumqi.notes.at(-1).kind).toBe('previousDay');
    const harbin = chartOf('2000-06-15 22:45', { longitude: 126.6 });
    expect(dayAndHour(harbin)).toBe('乙巳 丙子');
    expect(harbin.notes.at(-1).kind).toBe('lateNight');
  });
});
