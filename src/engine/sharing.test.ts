import {
  annualFlows,
  buildChart,
  calendarDay,
  chartRelations,
  chooseDays,
  dayAlmanac,
  dayMarks,
  holidays,
  judgeFlows,
  judgementOf,
  lunarMonthsOf,
  monthGrid,
  monthlyFlows,
  solarTerms,
} from '@/engine';

/** Overwrites all that can be overwritten, as a careless caller might. */
function spoil(value) {
  for (const [key, part] of Object.entries(value)) {
    if (part && typeof part === 'object') spoil(part);
    Reflect.set(value, key, 'spoilt');
  }
}

const chart = () => buildChart({ gender: 'F', birthSolar: '1990-02-03', birthHour: 23 });

test.each(
  Object.entries({
    buildChart: chart,
    annualFlows: () => annualFlows(chart(), chart().luckPeriods[0]),
    monthlyFlows: () => monthlyFlows(chart(), 2024),
    chartRelations: () => chartRelations(chart()),
    judgementOf: () => judgementOf(chart()),
    judgeFlows: () => judgeFlows(chart(), { luck: chart().luckPeriods[0] }),
    calendarDay: () => calendarDay('2024-02-10'),
    dayAlmanac: () => dayAlmanac('2026-12-01'),
    dayMarks: () => dayMarks('2027-05-27'),
    chooseDays: () =>
      chooseDays('結婚', '2027-04-01', '2027-06-01', [{ birthYear: 1997, isMain: true }]),
    monthGrid: () => monthGrid(2024, 2),
    lunarMonthsOf: () => lunarMonthsOf(2023),
    solarTerms: () => solarTerms(2024),
    holidays: () => ['TW', 'JP', 'CN'].map((region) => holidays(region, 2024)),
  }),
)('changing a result of %s does not change the next', (_, ask) => {
  const before = JSON.stringify(ask());
  spoil(ask());
  expect(JSON.stringify(ask())).toBe(before);
});
