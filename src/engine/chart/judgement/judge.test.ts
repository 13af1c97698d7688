import fc from 'fast-check';

import { chartSchema } from '@/types/chart';
import { anyBirth, chartOf, sampleCharts } from '@test/births';

import { elementOf, ganzhiText } from '../../cycle';
import { buildChart } from '../build';
import { findBirths } from '../findBirths';
import { judgementOf, judgePillars } from './judge';
import { elementCounts, kinRole, roleStanding, wealthOf } from './roles';

const judge = (text) => judgePillars(text.split(' '));
const elements = (favourable, unfavourable) => ({
  favourable: [...favourable],
  unfavourable: [...unfavourable],
});

test('a set takes the only root, and the chart follows its output', () => {
  expect(judge('丁卯 壬寅 癸卯 丙辰')).toMatchObject({
    roots: [{ pillar: 'hour', branch: '辰', stem: '癸', grade: 'slight', harm: 'taken' }],
    working: { support: 20.5, root: 0.5, total: 106, corrections: [{ kind: 'set' }] },
    score: 19.7,
    structure: '從兒格',
    ...elements('木火', '金土'),
    doubt: null,
  });
});

test('dry earth does not feed metal, and the climate method differs', () => {
  expect(judge('丁未 丁未 庚辰 丙戌')).toMatchObject({
    working: { support: 25.1, root: 3.3, total: 101.85, corrections: [{ kind: 'dryEarth' }] },
    score: 27,
    strength: 'weak',
    structure: '正官格',
    ...elements('水金', '木火'),
    doubt: null,
    climate: ['丁', '甲'],
    climateDiffers: true,
  });
});

test('a trine lifts a chart just into the strong band, where it is doubtful', () => {
  expect(judge('戊辰 庚申 甲子 丙寅')).toMatchObject({
    shares: { water: expect.closeTo(38, 0) },
    working: { support: 50.85, root: 6, total: 96.75 },
    score: 55.3,
    strength: 'strong',
    structure: '七殺格',
    favourable: ['土', '火'],
    doubt: 'near',
    otherView: null,
  });
});

test('an extreme chart with no outlet has two views', () => {
  expect(judge('壬申 壬子 甲子 乙亥')).toMatchObject({
    working: { support: 103.3, root: 3.3, total: 110.2, corrections: [] },
    score: 93.9,
    structure: '正印格',
    favourable: ['火', '木'],
    doubt: 'dominant',
    otherView: { favourable: ['木', '水'] },
    climate: ['丁', '庚', '丙'],
  });
});

test('a possible following has the regular view and the following one', () => {
  expect(judge('己丑 丙子 丁亥 庚子')).toMatchObject({
    ...elements('木土', '金水'),
    doubt: 'following',
    otherView: elements('水金', '木火'),
  });
});

test('only a neighbour clashes a root', () => {
  expect(judge('己巳 丁丑 己亥 己巳').roots).toMatchObject([
    { pillar: 'year', grade: 'slight', harm: null },
    { pillar: 'month', grade: 'main', harm: null },
    { pillar: 'hour', grade: 'slight', harm: 'clashed' },
  ]);
});

test("the roots are the branches that hide the day master's element, in a following too", () => {
  for (const chart of [chartOf('1994-03-07 19:47'), ...sampleCharts(500)]) {
    const isOwn = ({ stem }) => elementOf(stem) === elementOf(chart.pillars[2].stem);
    expect(judgementOf(chart).roots.map(({ branch }) => branch)).toEqual(
      chart.pillars
        .filter(({ hiddenStems }) => hiddenStems.some(isOwn))
        .map(({ branch }) => branch),
    );
  }
});

test('judgePillars gives the verdicts of buildChart', () => {
  const changes = fc.constantFrom({}, { birthHour: null }, { birthHour: 23, lateZi: 'sameDay' });
  fc.assert(
    fc.property(anyBirth, changes, (birth, change) => {
      const chart = buildChart({ ...birth, ...change });
      const judgement = judgePillars(chart.pillars.map((pillar) => pillar && ganzhiText(pillar)));
      const { score, structure, favourable, unfavourable, doubt, climate } = chart;
      expect(judgement).toMatchObject({
        score,
        structure,
        favourable,
        unfavourable,
        doubt,
        climate,
      });
      expect(judgement).toEqual(judgementOf(chart));
    }),
    { numRuns: 300 },
  );
});

describe('a chart of rules version 1', () => {
  function versionOne(when, verdicts) {
    const { favourable, unfavourable, doubt, climate, ...rest } = chartOf(when);
    return chartSchema.parse({ ...rest, rulesVersion: 1, ...verdicts });
  }

  test('keeps its own figures, and is given no working that would contradict them', () => {
    const elementStrength = { wood: 4, fire: 21.8, earth: 52.4, metal: 8.7, water: 13.1 };
    expect(
      judgementOf(versionOne('1990-02-03 10:00', { score: 77.9, elementStrength })),
    ).toMatchObject({
      score: 77.9,
      shares: elementStrength,
      strength: 'strong',
      working: null,
      favourable: ['水', '木'],
    });
  });

  test('gets the favourable elements of the strength that it shows', () => {
    const chart = versionOne('1990-02-03 10:00', { score: 40, dayMasterStrength: 'weak' });
    expect(judgementOf(chart)).toMatchObject({ strength: 'weak', ...elements('土火', '水木') });
  });

  test('keeps a regular structure where the present rules find a following', () => {
    const [{ birth }] = findBirths(['丁卯', '壬寅', '癸卯', '丙辰']);
    const chart = versionOne(`${birth.birthSolar} 08:00`, {
      structure: '正財格',
      following: '從兒格',
    });
    expect(judgementOf(chart)).toMatchObject({
      structureReason: { structure: '正財格', rule: 'revealed', stem: '丙' },
      favourable: ['金', '水'],
      doubt: 'following',
    });
  });
});

test('elements are counted by stem and branch, and a missing one may still be hidden', () => {
  expect(elementCounts(chartOf('1990-02-03 10:00'))).toEqual({
    counts: { 木: 0, 火: 3, 土: 4, 金: 0, 水: 1 },
    missing: [
      { element: '木', isHidden: true },
      { element: '金', isHidden: true },
    ],
    isEven: false,
  });
  expect(elementCounts(chartOf('1993-01-05 18:00'))).toMatchObject({
    missing: [{ element: '木', isHidden: false }],
    isEven: false,
  });
});

test('a role is weighed by its share and by where it stands', () => {
  const chart = chartOf('1990-02-03 10:00');
  expect(roleStanding(chart, kinRole('spouse', 'F'))).toMatchObject({
    element: '木',
    level: 'faint',
    placements: [{ stem: '甲', tenGod: '正官', pillar: 'day', isVisible: false }],
  });
  expect(wealthOf(chart)).toEqual({
    level: 'present',
    isBurden: false,
    style: 'both',
    source: 'contested',
  });
  expect(wealthOf(chartOf('1948-11-09 05:00')).isBurden).toBe(true);
});

test('wealth is no burden to a chart that follows it', () => {
  const followers = sampleCharts(1000).filter(({ structure }) => structure === '從財格');
  expect(new Set(followers.map((chart) => wealthOf(chart).isBurden))).toEqual(new Set([false]));
});
