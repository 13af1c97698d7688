import { solarTerms } from '@/engine';

const term = (year, name) => solarTerms(year).find((each) => each.name === name);

test('a year has 24 terms, 小寒 first', () => {
  const terms = solarTerms(2024);
  expect(terms).toHaveLength(24);
  expect([terms[0].name, terms[23].name]).toEqual(['小寒', '冬至']);
  expect(term(2024, '立春')).toEqual({
    name: '立春',
    instant: '2024-02-04T16:27:07+08:00',
    date: '2024-02-04',
    time: '16:27',
  });
});

test('the time is the nearest minute, but never across midnight', () => {
  expect(term(1995, '立秋').time).toBe('07:52');
  expect(term(1979, '大寒')).toMatchObject({ date: '1979-01-20', time: '23:59' });
});

test.each([1899, 2101, 2024.5, NaN])('refuses the year %s', (year) => {
  expect(() => solarTerms(year)).toThrow(expect.objectContaining({ code: 'outOfRange' }));
});
