import fc from 'fast-check';

import { anyBirth, chartOf } from '@test/births';

import { ganzhiText } from '../../cycle';
import { buildChart } from '../build';
import { luckPeriodOn } from '../luck';
import { datedMonths, flowYearOf, minorLuck } from './flows';
import { flowsOn, luckSpans } from './timeline';

const today = '2027-03-01';
const chart = chartOf('1990-02-03 10:00');

test('a year in which the period changes belongs to both periods', () => {
  const [childhood, first, second] = luckSpans(chart, today);
  expect([childhood.period, childhood.years[0], childhood.years.at(-1)]).toEqual([
    null,
    1989,
    1999,
  ]);
  expect(first.start).toEqual({ date: '1999-07-30', year: 1999, month: 7 });
  expect([first.years[0], first.years.at(-1), second.years[0]]).toEqual([1999, 2009, 2009]);
  expect(['2009-07-29', '2009-07-30'].map((date) => flowsOn(chart, date).span)).toEqual([1, 2]);
});

test('a woman in the last months of a period opens on the present year', () => {
  const woman = chartOf('1990-01-11 14:00', { gender: 'F' });
  const position = flowsOn(woman, today);
  expect(position).toMatchObject({ period: { startYear: 2017 }, year: 2027, month: 0 });
  expect(luckSpans(woman, today)[position.span].years).toContain(2027);
});

test('a child has the years before the first period, each with its 小運', () => {
  const boy = chartOf('2024-05-10 10:00');
  expect(flowsOn(boy, today)).toMatchObject({ span: 0, period: null, year: 2027 });
  const { years } = luckSpans(boy, today)[0];
  expect(years).toEqual(expect.arrayContaining([2024, 2032]));
  // The hour pillar is 己巳, and his luck runs forward.
  expect(years.slice(0, 3).map((year) => ganzhiText(minorLuck(boy, year)))).toEqual([
    '庚午',
    '辛未',
    '壬申',
  ]);
  expect(minorLuck(chartOf('2024-05-10'), 2025)).toBeNull();
});

test('a birth still to come opens on its first year', () => {
  expect(flowsOn(chartOf('2050-06-15 10:00'), today)).toMatchObject({ span: 0, year: 2050 });
});

test('any day of a life, however long, lies in the span, year and month that are given for it', () => {
  fc.assert(
    fc.property(anyBirth, anyBirth, (one, other) => {
      const [birthSolar, date] = [one.birthSolar, other.birthSolar].sort();
      const built = buildChart({ ...one, birthSolar });
      const { span, period, year, month } = flowsOn(built, date);
      expect(year).toBe(flowYearOf(date));
      expect(luckSpans(built, date)[span].years).toContain(year);
      expect(datedMonths(built, year).filter((each) => each.date <= date)).toHaveLength(month + 1);
      if (span < 10) expect(period).toEqual(luckPeriodOn(built, date) ?? null);
    }),
    { numRuns: 150 },
  );
});
