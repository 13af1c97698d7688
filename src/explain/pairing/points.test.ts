import fc from 'fast-check';

import { buildChart, comparePair, fromDayNumber } from '@/engine';
import { translator } from '@/i18n/instance';
import { LANGUAGES } from '@/types/language';
import { PAIRING_TYPES } from '@/types/reading';

import { scorePoints } from './points';

function compared(first, second, type, names) {
  const [a, b] = [first, second].map((birth) => ({ chart: buildChart({ gender: 'M', ...birth }) }));
  return { a, b, names, comparison: comparePair(a.chart, b.chart, type) };
}

test('己巳 丁丑 己亥 己巳 beside 壬申 戊申 癸亥 己未', () => {
  const pair = compared(
    { birthSolar: '1990-02-03', birthHour: 10 },
    { birthSolar: '1992-08-15', birthHour: 14 },
    'love',
    { a: '哥哥', b: '大嫂' },
  );

  expect(scorePoints(translator('zh-Hant'), pair)).toEqual(
    expect.arrayContaining([
      { sign: ['巳', '申'], text: '六合 · 兩人的年柱', points: 7 },
      { sign: ['巳', '亥'], text: '六沖 · 哥哥年柱、大嫂日柱', points: -5 },
      { sign: ['亥', '亥'], text: '自刑 · 兩人的日柱', points: -5 },
      { sign: '水', text: '大嫂補哥哥所喜', points: 5 },
    ]),
  );
});

test('the points shown add up to the score, and each is fully worded', () => {
  const birth = fc.record({
    birthSolar: fc.integer({ min: -20_000, max: 25_000 }).map(fromDayNumber),
    birthHour: fc.option(fc.nat(23)),
  });

  fc.assert(
    fc.property(
      birth,
      birth,
      fc.constantFrom(...PAIRING_TYPES),
      fc.constantFrom(...LANGUAGES),
      (a, b, type, language) => {
        const pair = compared(a, b, type, { a: 'Ann', b: 'Bo' });
        const points = scorePoints(translator(language), pair);
        const total = points.reduce((sum, point) => sum + point.points, pair.comparison.base);

        expect(Math.min(100, Math.max(0, total))).toBe(pair.comparison.score);
        expect(points.map(({ text }) => text).join()).not.toMatch(/[{[]|pairing\.|terms\./);
      },
    ),
  );
});
