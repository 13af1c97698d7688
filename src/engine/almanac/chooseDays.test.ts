import fc from 'fast-check';
import { Solar } from 'lunar-javascript';

import {
  ACTIVITIES,
  birthYears,
  buildChart,
  chooseDays,
  dayTies,
  findGoodDays,
  fromDayNumber,
  judgeDay,
  PLACES,
  toDayNumber,
} from '@/engine';

const born = (birthSolar, isMain = true) => ({
  birth: { gender: 'F', birthSolar, birthHour: 12 },
  isMain,
});

function bornOnPillar(year, pillar) {
  let day = Solar.fromYmd(year, 4, 1);
  while (day.getLunar().getDayInGanZhi() !== pillar) day = day.next(1);
  return born(day.toYmd());
}

/** Years 乙亥 and 丁丑. */
const COUPLE = [bornOnPillar(1995, '丙寅'), bornOnPillar(1997, '壬午')];
/** 乙丑, 丁卯, 乙未 and 戊戌. */
const FAMILY = [1985, 1987, 2015, 2018].map((birthYear, n) => ({ birthYear, isMain: n < 2 }));

const brief = (factors) => factors.map(({ names, people }) => people.join('') + names.join('+'));

function chosen(activity, date, people) {
  const [{ grade, bars, cautions, merits, hours }] = chooseDays(activity, date, date, people);
  return {
    grade,
    bars: brief(bars),
    cautions: brief(cautions),
    merits: brief(merits),
    hours: hours.map((hour) => [hour.branch, ...brief(hour.cautions)].join(' ')),
  };
}

test('a wedding on the day of 立夏 goes by the new month', () => {
  expect(chosen('結婚', '2027-05-06', COUPLE)).toEqual({
    grade: '上吉',
    bars: [],
    cautions: [],
    merits: ['月德合', '不將', '1三合+貴人'],
    hours: ['午', '申', '辰 1三殺'],
  });
});

test('any caution makes a day 可用, whatever its merits', () => {
  expect(chosen('結婚', '2027-05-27', COUPLE)).toEqual({
    grade: '可用',
    bars: [],
    cautions: ['三娘煞', '1害'],
    merits: ['天德合', '黃道', '1祿'],
    hours: ['午', '申', '辰 五不遇 1三殺'],
  });
});

test("歲破 and the son's 正沖 leave a move out", () => {
  expect(chosen('搬家', '2027-03-23', FAMILY)).toMatchObject({
    grade: null,
    bars: ['歲破', '2正沖'],
  });
});

test('two virtues count once, and each person once', () => {
  expect(chosen('搬家', '2027-05-17', FAMILY)).toEqual({
    grade: '上吉',
    bars: [],
    cautions: [],
    merits: ['天德合+天願', '0貴人', '2貴人'],
    hours: ['巳', '午', '申'],
  });
  const [best] = judgeDay('搬家', '2027-05-17', FAMILY).hours;
  expect(brief(best.merits)).toEqual(['黃道', '六合', '祿']);
});

test('回頭貢殺 bars a day, or the hour that completes it, for a main person only', () => {
  const ox = (isMain) => [{ birthYear: 1985, isMain }];
  // A 戌 day in the 寅 month of a 午 year.
  expect(brief(judgeDay('祭祀', '2026-02-17', ox(true)).bars)).toContain('0回頭貢殺');
  expect(brief(judgeDay('祭祀', '2026-02-17', ox(false)).bars)).not.toContain('0回頭貢殺');

  // The 戌 month of a 寅 year.
  const hasNoon = (people) =>
    chooseDays('祭祀', '2022-10-10', '2022-11-05', people).some(({ hours }) =>
      hours.some(({ branch }) => branch === '午'),
    );
  expect([hasNoon(ox(true)), hasNoon(ox(false))]).toEqual([false, true]);
});

test('the New Year animal cautions for anyone, and the birth day for a main person', () => {
  // A 癸巳 day, for a Rat by 立春 who is a Pig by New Year.
  const person = born('1996-02-10', false);
  expect(brief(judgeDay('祭祀', '2027-05-14', [person]).cautions)).toEqual(['0次沖']);
  expect(dayTies('2027-05-14', birthYears(person))).toEqual(['次沖', '祿']);

  // A 申 day, for someone born on a 寅 day.
  const cautions = (isMain) => judgeDay('祭祀', '2027-05-17', [{ ...COUPLE[0], isMain }]).cautions;
  expect([true, false].map(cautions).map(brief)).toEqual([['0害', '0沖日柱'], []]);
});

test("the day of birth is the chart's, at any hour and place", () => {
  const anyBirth = fc.record({
    gender: fc.constant('F'),
    birthSolar: fc.integer({ min: -25_000, max: 20_000 }).map(fromDayNumber),
    birthHour: fc.constantFrom(null, 0, 2, 3, 20, 21, 23),
    timeZone: fc.constantFrom(...Object.values(PLACES).map(({ timeZone }) => timeZone)),
  });
  fc.assert(
    fc.property(anyBirth, (birth) => {
      // 2024-01-07 is a 午 day.
      const steps = '子丑寅卯辰巳午未申酉戌亥'.indexOf(buildChart(birth).pillars[2].branch);
      const opposite = fromDayNumber(toDayNumber('2024-01-07') + steps);
      const { cautions } = judgeDay('祭祀', opposite, [{ birth, isMain: true }]);
      expect(brief(cautions)).toContain('0沖日柱');
    }),
  );
});

test.each([
  [1958, ['正沖']],
  [1970, ['沖']],
  [1992, ['三合']],
  [1993, ['六合']],
  [1989, []],
])('a 甲辰 day stands to the year %i as %j', (birthYear, ties) => {
  expect(dayTies('2027-03-26', birthYears({ birthYear }))).toEqual(ties);
});

test.each([
  ['搬家', '2027-04-18', ['列忌']],
  ['結婚', '2027-03-26', ['列忌', '受死']],
  ['安葬', '2027-03-26', ['列忌']],
  ['開業', '2027-03-26', ['未列宜', '受死']],
  ['祭祀', '2027-03-26', []],
])('%s on %s is barred by %j', (activity, date, bars) => {
  expect(brief(judgeDay(activity, date).bars)).toEqual(bars);
});

test('any search grades the days found, in order, and offers nobody a clash', () => {
  const anyPerson = fc.record({
    birthYear: fc.integer({ min: 1900, max: 2100 }),
    isMain: fc.boolean(),
  });
  const anyDay = fc.integer({ min: toDayNumber('1900-01-01'), max: toDayNumber('2100-10-03') });
  const rank = ({ grade }) => ['上吉', '吉', '可用', null].indexOf(grade);

  fc.assert(
    fc.property(
      fc.constantFrom(...ACTIVITIES.slice(0, 30)),
      anyDay,
      fc.array(anyPerson, { maxLength: 6 }),
      (activity, first, people) => {
        const range = [first, first + 89].map(fromDayNumber);
        const days = chooseDays(activity, ...range, people);
        const opposites = people.map(({ birthYear }) => '寅卯辰巳午未申酉戌亥子丑'[birthYear % 12]);

        expect(days.map(({ date }) => date).sort()).toEqual(findGoodDays(activity, ...range));
        expect(days.map(rank)).toEqual(days.map(rank).sort());
        expect(days).toEqual(days.map(({ date }) => judgeDay(activity, date, people)));
        for (const { date, hours } of days.filter(({ grade }) => grade)) {
          const day = Solar.fromYmd(...date.split('-').map(Number)).getLunar();
          const offered = [day.getDayZhi(), ...hours.map(({ branch }) => branch)];
          expect(offered.filter((branch) => opposites.includes(branch))).toEqual([]);
        }
      },
    ),
    { numRuns: 25 },
  );
});
