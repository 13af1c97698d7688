import fc from 'fast-check';

import { anyBirth, born, chartOf, pillarsText } from '@test/births';

import { FIRST_DATE, fromDayNumber, LAST_DATE, solarTerms, toDayNumber } from '../calendar';
import { ganzhiText, SIXTY } from '../cycle';
import { buildChart } from './build';
import { findBirths } from './findBirths';
import { judgePillars } from './judgement/judge';
import { fittingMonths } from './pillarTexts';

const find = (text) => findBirths(text.split(' ').map((name) => (name === '—' ? null : name)));
const spans = (text) =>
  find(text).map(({ from, to }) => `${from.date} ${from.time} – ${to.date} ${to.time}`);

test('the same pillars come round again', () => {
  expect(find('己巳 丁丑 己亥 己巳').map(({ date }) => date)).toEqual(['1990-02-03', '2050-01-19']);
  expect(spans('己巳 丁丑 己亥 己巳')[0]).toBe('1990-02-03 09:00 – 1990-02-03 10:59');
});

test('子 starts the evening before, and a 夜子時 is the last hour of its own day', () => {
  expect(spans('己巳 丁丑 庚子 丙子')).toContain('1990-02-03 23:00 – 1990-02-04 00:59');
  expect(spans('己巳 丁丑 己亥 丙子')).toContain('1990-02-03 23:00 – 1990-02-03 23:59');
});

test('a 節 cuts a 時辰 in two', () => {
  // 立春 2024 was at 16:27:07.
  expect(spans('癸卯 乙丑 戊戌 庚申')).toContain('2024-02-04 15:00 – 2024-02-04 16:26');
  expect(spans('甲辰 丙寅 戊戌 庚申')).toContain('2024-02-04 16:27 – 2024-02-04 16:59');
});

test('the range cuts its first and its last 子', () => {
  expect(spans('己亥 丙子 甲戌 甲子')).toContain('1900-01-01 00:00 – 1900-01-01 00:59');
  expect(spans('庚申 戊子 戊申 壬子')).toContain('2100-12-31 23:00 – 2100-12-31 23:59');
});

test('every birth is found from its pillars, and whatever is found gives them back', () => {
  const atTerms = [1984, 2013, 2017, 2021]
    .flatMap(solarTerms)
    .flatMap(({ date, time }) =>
      [time, `${time.slice(0, 2)}:00`, '00:00', '23:59'].map((at) => [born(`${date} ${at}`), {}]),
    );
  const changes = fc.constantFrom({}, { birthHour: null }, { birthHour: 23, lateZi: 'sameDay' });
  fc.assert(
    fc.property(anyBirth, changes, (any, change) => {
      const birth = { ...any, ...change };
      const text = pillarsText(buildChart(birth));
      const found = find(text);
      expect(found.flatMap(({ from, to }) => [from.date, to.date])).toContain(birth.birthSolar);
      for (const one of found) {
        const chart = buildChart({ gender: 'F', ...one.birth });
        expect([pillarsText(chart), chart.alternative]).toEqual([text, undefined]);
      }
    }),
    { numRuns: 900, examples: atTerms },
  );
});

test('it equals a scan of every day with that day pillar, and some pillars have no birth', () => {
  const scanned = new Map();
  // 1900-01-01 was a 甲戌 day.
  for (let day = toDayNumber(FIRST_DATE); day <= toDayNumber(LAST_DATE); day += 60) {
    const date = fromDayNumber(day);
    for (const text of new Set(
      ['11:00', '12:59'].map((time) => pillarsText(chartOf(`${date} ${time}`))),
    )) {
      scanned.set(text, [...(scanned.get(text) ?? []), date]);
    }
  }
  const texts = SIXTY.flatMap((year) =>
    fittingMonths(year).map((month) => `${ganzhiText(year)} ${ganzhiText(month)} 甲戌 庚午`),
  );
  const found = texts.map((text) => find(text).map(({ date }) => date));
  expect(found).toEqual(texts.map((text) => scanned.get(text) ?? []));
  expect(found).toContainEqual([]);
});

test.each([
  ['己巳 乙丑 己亥 己巳', 'monthDoesNotFit', { year: '己巳', month: '乙丑', fitting: '丁丑' }],
  ['己巳 丁丑 己亥 辛巳', 'hourDoesNotFit', { day: '己亥', hour: '辛巳', fitting: '己巳' }],
  ['己巳 丁丑 己亥 戊子', 'hourDoesNotFit', { day: '己亥', hour: '戊子', fitting: '甲子' }],
  ['己巳 丁丑 甲丑 己巳', 'notAPillar', { pillar: '甲丑' }],
  ['己巳  己亥 己巳', 'notAPillar', { pillar: '' }],
])('%s is refused as %s', (text, code, details) => {
  for (const ask of [findBirths, judgePillars]) {
    expect(() => ask(text.split(' '))).toThrow(expect.objectContaining({ code, details }));
  }
});
