import {
  BRANCHES,
  chartRelations,
  EXTRA_PILLARS,
  judgementOf,
  labelledPillars,
  LIFE_STAGES,
  NAYIN,
  RELATION_KINDS,
  SPIRITS,
  spiritReason,
  STEMS,
  STRUCTURES,
  TEN_GODS,
} from '@/engine';
import { LANGUAGES } from '@/types/language';
import { chartOf, sampleCharts } from '@test/births';

import { translator } from '@/i18n/instance';
import { explain, relationName, strengthReason } from '.';

const example = chartOf('1990-02-03 10:00');
const zh = translator('zh-Hant');

/** Each thing that can be tapped on a chart, with the term that it shows and the rule behind it. */
function topicsOf(chart) {
  const atPillars = labelledPillars(chart).flatMap((pillar) => {
    const at = (kind, term, rule, more) => ({
      term,
      rule,
      topic: { kind, pillar: pillar.label, ...more },
    });
    return [
      ...['stem', 'branch', 'tenGod', 'lifeStage', 'selfSeat', 'nayin', 'voidPair'].map((kind) =>
        at(kind, String(pillar[kind]), pillar.label),
      ),
      ...pillar.hiddenStems.map(({ stem, tenGod }) => at('hiddenStem', tenGod, stem, { stem })),
      ...pillar.spirits.map((spirit) =>
        at('spirit', spirit, spiritReason(chart, pillar.label, spirit).basis, { spirit }),
      ),
    ];
  });
  return [
    ...atPillars,
    ...chartRelations(chart).map((relation) => ({
      term: relation.kind,
      topic: { kind: 'relation', relation },
    })),
    ...EXTRA_PILLARS.map((name) => ({ term: name, topic: { kind: 'extraPillar', name } })),
    {
      term: chart.structure,
      rule: judgementOf(chart).structureReason.rule + chart.following,
      topic: { kind: 'structure' },
    },
  ];
}

describe('every term that a chart can show', () => {
  const cases = new Map();
  // The rarest structures and stars take some thousands of charts to turn up.
  sampleCharts(12_000).forEach((chart, n) => {
    const isNew = (term) => !cases.has(term);
    const stars = chart.pillars.flatMap(({ spirits }) => spirits);
    if (n > 500 && !isNew(chart.structure) && !stars.some(isNew)) return;
    for (const each of topicsOf(chart)) {
      cases.set(each.term, { chart, ...each });
      cases.set(each.topic.kind + each.term + each.rule, { chart, ...each });
    }
  });

  test('is among the cases', () => {
    const terms = [
      STEMS,
      BRANCHES,
      TEN_GODS,
      '日主',
      LIFE_STAGES,
      NAYIN,
      SPIRITS,
      RELATION_KINDS,
      EXTRA_PILLARS,
      STRUCTURES,
    ];
    expect(terms.flat().filter((term) => !cases.has(term))).toEqual([]);
  });

  test.each(LANGUAGES)(
    'has a meaning, and a reason made of stems and branches, in %s',
    (language) => {
      const characters = [...STEMS, ...BRANCHES].join('');
      const marks = new RegExp(`\\[[${characters}]\\]`, 'g');
      const otherScript =
        language === 'en' ? new RegExp(`(?![${characters}])\\p{sc=Han}`, 'u') : /[a-z]/i;
      const unfinished = /^$|[{}[\]]|undefined|(explain|terms|cycle)\.\w/;

      const faults = [...cases.values()]
        .map(({ chart, topic }) => explain(translator(language), chart, topic))
        .filter(
          ({ title, context, meaning, reason }) =>
            !new RegExp(`[${characters}]`).test(reason) ||
            [title, context, meaning, reason.replace(marks, '')].some(
              (text) => unfinished.test(text) || otherScript.test(text),
            ),
        );
      expect(faults).toEqual([]);
    },
  );
});

test("a star gives its nature, its source and the table's reason", () => {
  expect(explain(zh, example, { kind: 'spirit', pillar: 'day', spirit: '驛馬' })).toEqual({
    title: '驛馬',
    context: '神煞 · 日柱',
    meaning: '象徵移動與變動：遠行、搬遷、換環境的機會較多。',
    reason: '年支 [巳] 屬巳酉丑一組，驛馬在 [亥]；日支正是 [亥]。',
    nature: 'neutral',
    source: '《三命通會》論驛馬',
  });
});

test('a book is cited only as far as it agrees', () => {
  const source = (spirit) =>
    explain(zh, example, { kind: 'spirit', pillar: 'month', spirit }).source;
  expect(source('太極貴人')).toContain('部分');
  expect(source('羊刃')).toBe('《千里命稿》比劫祿刃篇');
  expect(['文昌貴人', '天喜', '血刃', '童子煞'].filter(source)).toEqual([]);
});

test.each([
  [{ kind: 'stem', pillar: 'month' }, /年干是 \[己\].*丙寅.*丁丑/],
  [{ kind: 'stem', pillar: 'hour' }, /日干是 \[己\].*甲子.*己巳/],
  [{ kind: 'branch', pillar: 'month' }, /小寒之後、立春之前/],
  [{ kind: 'branch', pillar: 'hour' }, /09:00–10:59/],
  [{ kind: 'tenGod', pillar: 'month' }, /火生土，陰陽相同，所以是偏印/],
  [{ kind: 'hiddenStem', pillar: 'day', stem: '甲' }, /木剋土，陰陽不同，所以是正官/],
  [{ kind: 'hiddenStem', pillar: 'day', stem: '壬' }, /土剋水，陰陽不同，所以是正財/],
  [{ kind: 'lifeStage', pillar: 'day' }, /\[己\] 的長生在 \[酉\]，陰干逆數.*\[亥\].*胎/],
  [{ kind: 'selfSeat', pillar: 'month' }, /\[丁\] 的長生在 \[酉\].*\[丑\].*墓/],
  [{ kind: 'nayin', pillar: 'day' }, /戊戌與己亥是平地木/],
  [{ kind: 'voidPair', pillar: 'day' }, /甲午旬.*\[辰\].*\[巳\]/],
  [{ kind: 'spirit', pillar: 'year', spirit: '空亡' }, /日柱己亥在甲午旬.*年支正是 \[巳\]/],
  [{ kind: 'spirit', pillar: 'day', spirit: '空亡' }, /年柱己巳在甲子旬.*日支正是 \[亥\]/],
  [{ kind: 'spirit', pillar: 'day', spirit: '桃花' }, /不在這一柱/],
  [{ kind: 'structure' }, /\[丑\].*沒有透出.*\[癸\].*偏財/],
])('the reason for %j is %s', (topic, reason) => {
  expect(explain(zh, example, topic).reason).toMatch(reason);
});

test('what needs the hour says so when it is unknown', () => {
  const reason = (topic) => explain(zh, chartOf('1990-06-15'), topic).reason;
  expect(reason({ kind: 'stem', pillar: 'hour' })).toContain('沒有填出生時間');
  expect(reason({ kind: 'extraPillar', name: '命宮' })).toContain('沒有填出生時間');
  expect(reason({ kind: 'structure' })).toContain('暫定');
});

test('a relation names its pillars in order', () => {
  const [, relation] = chartRelations(example);
  expect(relationName(zh, relation)).toBe('巳亥相沖');
  expect(relationName(translator('en'), relation)).toBe('巳亥 Sì-Hài clash');
});

test('the strength is explained by the month, the roots and the score', () => {
  expect(strengthReason(zh, example)).toMatch(
    /己土生於丑月，正當令，在月支有根，在年支有微根，時支的根被沖.*69\.8.*身強/,
  );
  expect(strengthReason(zh, chartOf('2001-03-10 12:00'))).toMatch(
    /壬水生於卯月，洩氣於月令，在日支有微根/,
  );
  expect(strengthReason(zh, chartOf('2002-06-19 12:00'))).toContain('得月令相生');
});
