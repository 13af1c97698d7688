import { referenceRows } from '@test/reference';

import { favourOf } from './favour';
import { judgePillars } from './judge';

const judged = (name) =>
  referenceRows(name).map((row) => ({
    row,
    ...judgePillars([row.year, row.month, row.day, row.hour]),
  }));
const classical = judged('classical-charts.csv');
const usefulGods = judged('useful-gods.csv');

function tally(cases, kindOf) {
  const counts = {};
  for (const kind of cases.map(kindOf)) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

const strengths = (cases) =>
  tally(
    cases.filter(({ row }) => ['strong', 'weak'].includes(row.strength)),
    ({ row, strength }) =>
      strength === row.strength ? 'agree' : strength === 'balanced' ? strength : 'opposite',
  );

test('the classical charts that need no correction get the score and structure of the plain method', () => {
  expect(classical).toHaveLength(245);
  const plain = classical.filter(({ working }) => working.corrections.length === 0);
  expect(plain.length).toBeGreaterThan(150);
  for (const { row, working, strength, structure, structureReason, following } of plain) {
    const score = (100 * (working.support + working.root)) / (working.total + working.root);
    expect(Math.abs(score - Number(row.method_score))).toBeLessThan(0.0501);
    expect(strength).toBe(row.method_strength);
    // The file names a transformation by its element, leaves off the 格, and only notes a following.
    const name = structureReason.element ? `化${structureReason.element}` : structure.slice(0, -1);
    expect(name).toBe(
      structureReason.rule === 'following' ? row.method_follow_note : row.method_structure,
    );
    if (row.method_follow_note && structure !== '化氣格') {
      expect(following ?? structure).toBe(`${row.method_follow_note}格`);
    }
  }
});

test("strength agrees with the books' model-labelled verdicts as often as the docs say", () => {
  expect(strengths(classical)).toEqual({ agree: 96, balanced: 25, opposite: 11 });
  expect(strengths(usefulGods)).toEqual({ agree: 188, balanced: 33, opposite: 17 });
});

test("on the 315 tuning charts, the author's 用神 is first in 49%, favourable in 68% and reversed in 17%", () => {
  const cases = usefulGods.filter(({ row }) => row.useful_element);
  const percent = (holds) => Math.round((100 * cases.filter(holds).length) / cases.length);
  expect(cases).toHaveLength(315);
  expect([
    percent(({ row, favourable }) => favourable[0] === row.useful_element),
    percent((one) => favourOf(one, one.row.useful_element) === 'favourable'),
    percent((one) => favourOf(one, one.row.useful_element) === 'unfavourable'),
  ]).toEqual([49, 68, 17]);
});

test("of the authors' 32 followings, 11 are found true and 8 possible", () => {
  const cases = usefulGods.filter(({ row }) => row.strength === 'following');
  const verdictOf = ({ structureReason, following }) =>
    structureReason.rule === 'following' ? 'true' : following ? 'possible' : 'missed';
  expect(tally(cases, verdictOf)).toEqual({ true: 11, possible: 8, missed: 13 });
});
