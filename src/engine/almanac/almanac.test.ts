import fc from 'fast-check';
import { LunarUtil, Solar } from 'lunar-javascript';
import { Converter } from 'opencc-js';

import {
  ACTIVITIES,
  dayAlmanac,
  findGoodDays,
  fromDayNumber,
  ganzhiText,
  printedDay,
  SIXTY,
  toDayNumber,
} from '@/engine';

import { cellAlmanac } from './adapter';
import { cellOf } from './spirits';

const simplify = Converter({ from: 'tw', to: 'cn' });
const anyDay = fc.integer({ min: toDayNumber('1900-01-01'), max: toDayNumber('2100-10-01') });
const libraryDay = (date) => Solar.fromYmd(...date.split('-').map(Number)).getLunar();
const realWords = (words, renamed) =>
  [...new Set(words.map((word) => renamed[word] ?? word))].filter(
    (word) => !['无', '诸事不宜', '馀事勿取'].includes(word),
  );
const activities = (words) => realWords(words, { 启钻: '启攒', 安碓磑: '安碓硙' });

test("a day equals the library's own getters", () => {
  fc.assert(
    fc.property(anyDay.map(fromDayNumber), (date) => {
      const ours = dayAlmanac(date);
      const peer = libraryDay(date);
      const hours = peer.getTimes().slice(0, 12);

      expect(ours.suitable.map(simplify)).toEqual(activities(peer.getDayYi()));
      expect(ours.avoid.map(simplify)).toEqual(activities(peer.getDayJi()));
      expect(`(${ganzhiText(ours.clashPillar)})${simplify(ours.clash)}`).toBe(
        peer.getDayChongDesc(),
      );
      expect(simplify(ours.evilDirection)).toBe(peer.getDaySha());
      expect(Object.values(ours.directions).map(simplify)).toEqual([
        peer.getDayPositionXiDesc(),
        peer.getDayPositionCaiDesc(),
        peer.getDayPositionFuDesc(),
      ]);
      expect(
        ours.hours.map(({ branch, pillar, spirit, clash, lucky }) => [
          simplify([branch, ganzhiText(pillar), spirit, clash].join()),
          lucky,
        ]),
      ).toEqual(
        hours.map((hour) => [
          [hour.getZhi(), hour.getGanZhi(), hour.getTianShen(), hour.getChongShengXiao()].join(),
          hour.getTianShenLuck() === '吉' && hour.getZhi() !== peer.getDayChong(),
        ]),
      );

      const { duty, officer, mansion, nayin, fetusSpot, fetusSide } = printedDay(date);
      expect([duty, officer, mansion, nayin, `${fetusSpot} ${fetusSide}`].map(simplify)).toEqual([
        peer.getZhiXing(),
        peer.getDayTianShen(),
        peer.getXiu(),
        peer.getDayNaYin(),
        peer.getDayPositionTai().replace('占门栖', '门鸡栖'),
      ]);
    }),
  );
});

test("every cell has the library's activities, and its spirits but for a few slips each", () => {
  const slips = {};
  SIXTY.slice(0, 12).forEach((month, monthPlace) =>
    SIXTY.map(ganzhiText).forEach((day, dayPlace) => {
      const cell = cellAlmanac(cellOf(monthPlace, dayPlace));
      const lists = [cell.suitable, cell.avoid].map((list) => list.map(simplify));
      for (const pillar of SIXTY.filter(({ branch }) => branch === month.branch).map(ganzhiText)) {
        expect(lists).toEqual(
          [LunarUtil.getDayYi(pillar, day), LunarUtil.getDayJi(pillar, day)].map(activities),
        );
      }

      const ours = [...cell.luckySpirits, ...cell.balefulSpirits].map(simplify);
      const theirs = realWords(
        [...LunarUtil.getDayJiShen(monthPlace, day), ...LunarUtil.getDayXiongSha(monthPlace, day)],
        { 解除: '解神', 阴神: '除神', 天符: '天巫', 成日: '重日', 元武: '玄武' },
      );
      expect(new Set(ours).size).toBe(ours.length);
      for (const spirit of new Set([...ours, ...theirs])) {
        if (ours.includes(spirit) !== theirs.includes(spirit)) {
          (slips[spirit] ??= []).push(`${month.branch}月${day}`);
        }
      }
    }),
  );
  // One wrong branch in a rule would differ in ten cells.
  expect(Object.entries(slips).filter(([, cells]) => cells.length > 6)).toEqual([]);
  expect(slips.月德.sort()).toEqual(['丑月丙寅', '亥月乙亥', '亥月己酉', '午月戊午', '戌月庚戌']);
});

test('宜忌 turn on the day of the 節, before its hour', () => {
  expect(dayAlmanac('2022-12-07').suitable).not.toContain('嫁娶');
});

test.each([
  ['2026-12-01', '月德合', '月德'],
  ['2026-11-11', '月厭', '六合'],
  ['2029-01-04', '解神', '解除'],
  ['2029-10-06', '重日', '成日'],
  ['2027-01-25', '死神', '致死'],
  ['2027-03-07', '玉堂', '白虎'],
  ['2027-04-26', '玉堂', '玉宇'],
  ['2027-09-13', '陰德', '陽德'],
  ['2028-01-05', '六合', '四離'],
])('%s has %s and not %s', (date, right, wrong) => {
  const { luckySpirits, balefulSpirits } = dayAlmanac(date);
  expect([...luckySpirits, ...balefulSpirits]).toContain(right);
  expect([...luckySpirits, ...balefulSpirits]).not.toContain(wrong);
});

test('placeholders become cautions', () => {
  for (let cell = 0; cell < 720; cell += 1) {
    const { suitable, caution } = cellAlmanac(cell);
    if (caution) expect(caution).toBe(suitable.length > 0 ? '餘事勿取' : '諸事不宜');
  }
  expect(dayAlmanac('2025-02-14')).toMatchObject({ avoid: [], caution: '餘事勿取' });
});

test('the double-hours run from 23:00 of the night before', () => {
  const { hours } = dayAlmanac('2024-02-10');
  expect(hours[0]).toMatchObject({ branch: '子', from: '23:00', to: '00:59' });
  expect(hours[11]).toMatchObject({ branch: '亥', from: '21:00', to: '22:59' });
});

test('the 日破 hour is never lucky, even under a 黃道 spirit', () => {
  expect(dayAlmanac('2024-01-01').hours[6]).toMatchObject({
    spirit: '司命',
    breaksDay: true,
    lucky: false,
  });
});

test.each([
  ['2027-03-01', [35, 95]],
  ['2027-03-26', [10, 70]],
  // Past 立春, but still lunar 2023: those born in 1953 are 71.
  ['2024-02-05', [11, 71]],
])('%s clashes with the ages %j', (date, ages) => {
  expect(printedDay(date).clashedAges).toEqual(ages);
});

describe('good days', () => {
  const WORDS = {
    結婚: ['嫁娶'],
    訂婚: ['订盟', '纳采'],
    搬家: ['移徙', '入宅'],
    開業: ['开市'],
    簽約: ['立券', '交易'],
    祭祀: ['祭祀'],
  };

  test.each(Object.entries(WORDS))(
    'for %s are the days that list one of %j and forbid none',
    (activity, words) => {
      fc.assert(
        fc.property(anyDay, (first) => {
          const dates = Array.from({ length: 90 }, (_, step) => fromDayNumber(first + step));
          const expected = dates.filter((date) => {
            const isIn = (list) => words.some((word) => list.includes(word));
            const peer = libraryDay(date);
            return isIn(peer.getDayYi()) && !isIn(peer.getDayJi());
          });
          expect(findGoodDays(activity, dates[0], dates[89])).toEqual(expected);
        }),
        { numRuns: 6 },
      );
    },
  );

  test('leave out a day that lists 移徙 and forbids 入宅', () => {
    expect(findGoodDays('移徙', '2027-04-18', '2027-04-18')).toEqual(['2027-04-18']);
    expect(findGoodDays('搬家', '2027-04-18', '2027-04-18')).toEqual([]);
  });

  test('keep a day that has 諸事不宜 beside its activities', () => {
    const { suitable, caution } = dayAlmanac('2027-04-27');
    expect([suitable.length, caution]).toEqual([19, '餘事勿取']);
    expect(findGoodDays('訂婚', '2027-04-27', '2027-04-27')).toEqual(['2027-04-27']);
  });

  test('exist for every almanac word that is offered', () => {
    const suitable = new Set(
      Array.from({ length: 720 }, (_, cell) => cellAlmanac(cell).suitable).flat(),
    );
    expect(new Set(ACTIVITIES.slice(ACTIVITIES.indexOf('納采')))).toEqual(suitable);
  });

  test.each([
    ['2026-01-02', '2026-01-01', { code: 'reversedRange' }],
    ['2026-01-01', '2026-04-01', { code: 'rangeTooLong', details: { most: 90, days: 91 } }],
    ['2100-12-01', '2101-01-01', { code: 'outOfRange' }],
    ['2023-02-30', '2023-03-05', { code: 'noSuchSolarDate' }],
  ])('refuse %s to %s', (from, to, error) => {
    expect(() => findGoodDays('結婚', from, to)).toThrow(expect.objectContaining(error));
  });
});
