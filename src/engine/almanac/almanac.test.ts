import fc from 'fast-check';
import { LunarUtil, Solar } from 'lunar-javascript';
import { Converter } from 'opencc-js';

import {
  ACTIVITIES,
  dayAlmanac,
  findGoodDays,
  fromDayNumber,
  ganzhiText,
  SIXTY,
  toDayNumber,
} from '@/engine';

import { cellAlmanac, cellOf } from './adapter';
import { CORRECTED_CELLS } from './corrections';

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
        ours.hours.map(({ branch, spirit, lucky }) => [branch, simplify(spirit), lucky]),
      ).toEqual(
        hours.map((hour) => [hour.getZhi(), hour.getTianShen(), hour.getTianShenLuck() === '吉']),
      );
    }),
  );
});

test("every month and day pillar has the library's lists, apart from the 32 corrected cells", () => {
  const differing = new Set();
  SIXTY.forEach((month, monthPlace) =>
    SIXTY.map(ganzhiText).forEach((day, dayPlace) => {
      const { suitable, avoid, luckySpirits, balefulSpirits } = cellAlmanac(
        cellOf(monthPlace, dayPlace),
      );
      const theirs = [
        activities(LunarUtil.getDayYi(ganzhiText(month), day)),
        activities(LunarUtil.getDayJi(ganzhiText(month), day)),
        realWords(LunarUtil.getDayJiShen(monthPlace % 12, day), {
          解除: '解神',
          阴神: '除神',
          天符: '天巫',
        }),
        realWords(LunarUtil.getDayXiongSha(monthPlace % 12, day), { 成日: '重日', 元武: '玄武' }),
      ];
      if (
        simplify([suitable, avoid, luckySpirits, balefulSpirits].join(';')) !== theirs.join(';')
      ) {
        differing.add(`${month.branch}月${day}`);
      }
    }),
  );
  // Mending a misprint is all that these four needed.
  const mended = ['戌月甲子', '亥月庚申', '子月甲午', '酉月己巳'];
  expect([...differing, ...mended].sort()).toEqual(Object.keys(CORRECTED_CELLS).sort());
  expect(Object.keys(CORRECTED_CELLS)).toHaveLength(32);
});

test('宜忌 turn on the day of the 節, before its hour', () => {
  expect(dayAlmanac('2022-12-07').suitable).not.toContain('嫁娶');
});

test.each([
  ['2026-12-01', '月德合', '月德'],
  ['2026-11-11', '月厭', '六合'],
  ['2029-01-04', '解神', '解除'],
  ['2029-10-06', '重日', '成日'],
])('%s has %s and not %s', (date, right, wrong) => {
  const { luckySpirits, balefulSpirits } = dayAlmanac(date);
  expect([...luckySpirits, ...balefulSpirits]).toContain(right);
  expect([...luckySpirits, ...balefulSpirits]).not.toContain(wrong);
});

test('placeholders become cautions', () => {
  expect(dayAlmanac('2026-05-02').caution).toBe('諸事不宜');
  expect(dayAlmanac('2025-02-14')).toMatchObject({ avoid: [], caution: '餘事勿取' });
});

test('the double-hours run from 23:00 of the night before', () => {
  const { hours } = dayAlmanac('2024-02-10');
  expect(hours[0]).toMatchObject({ branch: '子', from: '23:00', to: '00:59' });
  expect(hours[11]).toMatchObject({ branch: '亥', from: '21:00', to: '22:59' });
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

  test.each(Object.entries(WORDS))('for %s are the days that list one of %j', (activity, words) => {
    fc.assert(
      fc.property(anyDay, (first) => {
        const dates = Array.from({ length: 90 }, (_, step) => fromDayNumber(first + step));
        const expected = dates.filter((date) => {
          const listed = libraryDay(date).getDayYi();
          return !listed.includes('诸事不宜') && words.some((word) => listed.includes(word));
        });
        expect(findGoodDays(activity, dates[0], dates[89])).toEqual(expected);
      }),
      { numRuns: 6 },
    );
  });

  test('leave out a day whose 宜 holds 諸事不宜', () => {
    const [listed] = dayAlmanac('2026-05-02').suitable;
    expect(findGoodDays(listed, '2026-05-02', '2026-05-02')).toEqual([]);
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
