import fc from 'fast-check';

import { buildChart, PLACES } from '@/engine';
import { anyBirth, born, chartOf } from '@test/births';

import { birthSchema, chartSchema } from './chart';

const anyKindOfBirth = fc
  .tuple(anyBirth, fc.constantFrom(...Object.values(PLACES)), fc.nat(3), fc.boolean())
  .map(([birth, { timeZone, longitude }, kind, isTermDay]) => ({
    ...birth,
    ...(isTermDay && { birthSolar: `${birth.birthSolar.slice(0, 8)}06` }),
    ...[{ longitude }, { birthHour: null }, { birthMinute: null }, { byDoubleHour: true }][kind],
    timeZone,
  }));

test('every birth and its chart come back whole from JSON', () => {
  const stored = (value) => JSON.parse(JSON.stringify(value));
  const ends = ['1900-01-01 00:00', '2100-12-31 23:59', '2100-12-07'].flatMap((when) =>
    ['M', 'F'].map((gender) => [born(when, { gender })]),
  );
  fc.assert(
    fc.property(anyKindOfBirth, (birth) => {
      const chart = buildChart(birth);
      expect(birthSchema.parse(stored(birth))).toEqual(birth);
      expect(chartSchema.parse(stored(chart))).toEqual(chart);
    }),
    { numRuns: 1000, examples: ends },
  );
});

test.each([
  [born('2023-02-30 10:00'), 'noSuchSolarDate'],
  [born('0027-08-10'), 'outOfRange'],
  [born('1990-02-03 24:00'), 'notATime'],
  [born('1990-02-03 10:00', { timeZone: 'Asia/Nowhere' }), 'unknownTimeZone'],
  [born('1990-02-03 10', { longitude: 121.5 }), 'solarTimeNeedsMinute'],
])("the birth %j is refused with the engine's code %s", (birth, message) => {
  expect(birthSchema.safeParse(birth).error.issues).toMatchObject([{ message }]);
});

test.each([{ gender: 'X' }, { birthHour: '10' }, { birthSolar: 19900203 }, { name: '示例' }])(
  'a birth with %j is refused',
  (change) => {
    expect(birthSchema.safeParse(born('1990-02-03 10:00', change)).success).toBe(false);
  },
);

describe('a chart is refused with', () => {
  const chart = chartOf('1990-02-04');
  const withYear = (change) => ({
    pillars: [{ ...chart.pillars[0], ...change }, ...chart.pillars.slice(1)],
  });

  test.each([
    ['an unknown field', { comment: 'free text' }],
    ['free text for a term', { structure: 'free text' }],
    ['free text in a note', { notes: [{ kind: 'skippedTime', clock: 'free text' }] }],
    ['an unknown star', withYear({ spirits: ['free text'] })],
    ['too many stars', withYear({ spirits: Array(60).fill('驛馬') })],
    ['a missing day pillar', { pillars: [chart.pillars[0], chart.pillars[1], null, null] }],
    ['a score above 100', { score: 101 }],
    ['an alternative to the alternative', { alternative: chart }],
  ])('%s', (_, change) => {
    expect(chartSchema.safeParse({ ...chart, ...change }).success).toBe(false);
  });
});
