import { referenceRows } from '@test/reference';

import { fromDayNumber, solarTerms, toDayNumber, toLunar } from '@/engine';

test("every lunar date equals the Hong Kong Observatory's, but in month 9 of 2057", () => {
  const months = referenceRows('hko-lunar-months.csv');
  const differing = new Set();
  for (const month of months) {
    for (let day = 1; day <= Number(month.days || 1); day++) {
      const ours = toLunar(fromDayNumber(toDayNumber(month.solar_date) + day - 1));
      const same =
        ours.lunarYear === Number(month.lunar_year) &&
        ours.lunarMonth === Number(month.lunar_month) &&
        ours.isLeapMonth === (month.is_leap === '1') &&
        ours.lunarDay === day;
      if (!same) differing.add(`${month.lunar_year}-${month.lunar_month}`);
    }
  }
  expect(months).toHaveLength(2475);
  expect([...differing]).toEqual(['2057-9']);
});

test('every solar term is within 4 s of DE441 up to 2050, and 102 s after', () => {
  const rows = referenceRows('solar-term-instants.csv');
  const tooFar = rows.filter(({ year, term, instant }) => {
    const ours = solarTerms(Number(year)).find(({ name }) => name === term);
    const seconds = Math.abs(Date.parse(ours.instant) - Date.parse(instant)) / 1000;
    return Math.round(seconds) > (year <= 2050 ? 4 : 102);
  });
  expect(rows).toHaveLength(4824);
  expect(tooFar).toEqual([]);
});
