import { pillarsFrom } from '@test/births';
import { referenceRows } from '@test/reference';

import { placesOf } from './pillars';
import { strengthOf, weigh } from './strength';
import { findFollowing, findStructure } from './structure';

const rows = referenceRows('classical-charts.csv').map((row) => {
  const pillars = pillarsFrom([row.year, row.month, row.day, row.hour].join(' '));
  return { row, pillars, weighing: weigh(placesOf(pillars)) };
});

test('245 classical charts get the score, strength and structure that the method gives', () => {
  expect(rows).toHaveLength(245);
  for (const { row, pillars, weighing } of rows) {
    // The file names a transformation by its element, and leaves off the 格.
    const { structure, element } = findStructure(pillars, weighing);
    expect({
      ...row,
      method_strength: strengthOf(weighing.score),
      method_structure: element ? `化${element}` : structure.slice(0, -1),
      method_follow_note: findFollowing(pillars, weighing)?.slice(0, -1) ?? '',
    }).toEqual(row);
    expect(Math.abs(weighing.score - Number(row.method_score))).toBeLessThan(0.0501);
  }
});

test("strength agrees with the books' model-labelled verdicts as often as the docs say", () => {
  const counts = { agree: 0, balanced: 0, opposite: 0 };
  for (const { row, weighing } of rows.filter(({ row }) => row.strength)) {
    const verdict = strengthOf(weighing.score);
    if (verdict === 'balanced') counts.balanced += 1;
    else counts[verdict === row.strength ? 'agree' : 'opposite'] += 1;
  }
  expect(counts).toEqual({ agree: 98, balanced: 22, opposite: 12 });
});
