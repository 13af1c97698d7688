import { chartOf } from '@test/births';

import { annualFlow, flowYearOf, monthlyFlows, monthlyFlowStart } from './flows';
import { luckPeriodOn } from '../luck';

const chart = chartOf('1990-02-03 10:00');

test('a flow takes its ten gods from the natal day master', () => {
  expect(annualFlow(chart, 2024)).toEqual({
    year: 2024,
    stem: '甲',
    branch: '辰',
    tenGod: '正官',
    branchTenGod: '劫財',
  });
  expect(monthlyFlows(chart, 2024)[0]).toEqual({
    term: '立春',
    stem: '丙',
    branch: '寅',
    tenGod: '正印',
    branchTenGod: '正官',
  });
});

test('months run from 立春 to the 小寒 of the next January, also past 2100', () => {
  const starts = (year) => monthlyFlows(chart, year).map((month) => monthlyFlowStart(year, month));
  expect(starts(2024)[0]).toMatchObject({ name: '立春', date: '2024-02-04', time: '16:27' });
  expect(starts(2024)[11]).toMatchObject({ name: '小寒', date: '2025-01-05' });
  expect(starts(2200).map(({ date }) => Number(date.slice(5, 7)))).toEqual([
    2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 1,
  ]);
});

test.each([
  ['2024-02-03', 2023],
  ['2024-02-04', 2024],
  ['1900-01-01', 1899],
])('%s lies in the flow of %i', (date, year) => {
  expect(flowYearOf(date)).toBe(year);
});

test.each([
  ['1999-07-29', undefined],
  ['1999-07-30', 9],
  ['2009-07-29', 9],
  ['2009-07-30', 19],
  ['2099-07-29', 99],
  ['2099-07-30', undefined],
])('%s lies in the period from age %s', (date, age) => {
  expect(luckPeriodOn(chart, date)?.startAge).toBe(age);
});

test('luck that starts in a shorter month counts its days from the end of that month', () => {
  // 白露 was at 10:48 on 8 September: 7 days 15:48 on, or 2 years, 6 months and 19 days.
  const { luck } = chartOf('1995-08-31 19:00', { gender: 'F' });
  expect(luck).toMatchObject({ years: 2, months: 6, days: 19, startDate: '1998-03-19' });
});
