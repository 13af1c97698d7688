/** Reads claims out of the finished sentences, and checks each against the bare pillars. */
import { buildChart, chartRelations, elementOf, ELEMENTS, HIDDEN_STEMS } from '@/engine';
import { translator } from '@/i18n/instance';
import { anyBirth, born, chartOf, sampleCharts } from '@test/births';
import fc from 'fast-check';

import { explain, luckKey, strengthReason } from '.';

const zh = translator('zh-Hant');
const VERDICTS = ['strength', 'roots', 'structure', 'favourable', 'climate', 'missing'];
const ROLES = ['比劫', '食傷', '財星', '官殺', '印星'];
const SETS = ['申子辰', '亥卯未', '寅午戌', '巳酉丑', '寅卯辰', '巳午未', '申酉戌', '亥子丑'];
const CLASHES = '子午子 丑未丑 寅申寅 卯酉卯 辰戌辰 巳亥巳';

function textOf(chart) {
  const topics = [
    ...VERDICTS.map((kind) => ({ kind })),
    ...chartRelations(chart).map((relation) => ({ kind: 'relation', relation })),
  ];
  const texts = topics
    .map((topic) => explain(zh, chart, topic))
    .map(({ context, meaning, reason }) => (context === '格局' ? meaning + reason : reason));
  return texts.join('').replace(/[[\] ]/g, '');
}

function factsOf(chart) {
  const pillars = chart.pillars.filter(Boolean);
  const slot = (character) => ELEMENTS.indexOf(elementOf(character) ?? character);
  const role = (character) => ROLES[(slot(character) - slot(pillars[2].stem) + 5) % 5];
  const branches = pillars.map(({ branch }) => branch);
  const stems = pillars.filter((_, n) => n !== 2).map(({ stem }) => stem);
  const hidden = branches.flatMap((branch) => HIDDEN_STEMS[branch]);
  const share = (name) =>
    Object.values(chart.elementStrength)[ELEMENTS.findIndex((one) => role(one) === name)];
  return {
    chart,
    role,
    branches,
    hidden,
    share,
    shown: stems.map(role),
    present: [...stems, ...branches].map(role),
    isRoot: (branch) => HIDDEN_STEMS[branch].map(role).includes('比劫'),
    at: (places) => places.match(/[年月日時]/g).map((name) => '年月日時'.indexOf(name)),
  };
}

const isClashed = ({ branches }, n) =>
  [n - 1, n + 1].some((m) => CLASHES.includes(branches[n] + branches[m]));
const fullSet = ({ branches }) =>
  SETS.find((set) => [...set].every((one) => branches.includes(one)));
const isLargest = (facts, name) =>
  ['食傷', '財星', '官殺'].every((other) => facts.share(name) >= facts.share(other));
const PLACES = '((?:[年月日時]支、?)+)';

/** What a sentence may claim, and what must then be true. */
const CLAIMS = {
  無根: (f) => !f.branches.some(f.isRoot),
  [`在${PLACES}有根`]: (f, places) => f.at(places).every((n) => f.role(f.branches[n]) === '比劫'),
  [`在${PLACES}有微根`]: (f, places) =>
    f.at(places).every((n) => f.isRoot(f.branches[n]) && f.role(f.branches[n]) !== '比劫'),
  [`${PLACES}的根被沖`]: (f, places) =>
    f.at(places).every((n) => f.isRoot(f.branches[n]) && isClashed(f, n)),
  [`${PLACES}的根被合化`]: (f, places) =>
    f.at(places).every((n) => fullSet(f)?.includes(f.branches[n])),
  正當令: (f) => f.role(f.branches[1]) === '比劫',
  得月令相生: (f) => f.role(f.branches[1]) === '印星',
  洩氣於月令: (f) => f.role(f.branches[1]) === '食傷',
  耗力於月令: (f) => f.role(f.branches[1]) === '財星',
  受月令所剋: (f) => f.role(f.branches[1]) === '官殺',
  '(陰|陽)日主在月令處於帝旺': ({ chart: { pillars } }, polarity) =>
    pillars[1].lifeStage === '帝旺' &&
    '甲丙戊庚壬'.includes(pillars[2].stem) === (polarity === '陽'),
  '得([\\d.]+)分（滿分100），屬(..)': (_, score, verdict) =>
    verdict === (score >= 55 ? '身強' : score < 45 ? '身弱' : '中和'),
  '（([\\d.]+)\\+([\\d.]+)）÷（([\\d.]+)\\+[\\d.]+），得([\\d.]+)分': (
    _,
    support,
    root,
    total,
    score,
  ) => Math.abs((100 * (+support + +root)) / (+total + +root) - score) < 0.11,
  日主身強: ({ chart }) => chart.score >= 55,
  日主身弱: ({ chart }) => chart.score < 45,
  '地支會齊(.+?)的': (f, set) => fullSet(f) === set.replaceAll('、', ''),
  '構成三[合會]': fullSet,
  四個地支都屬土: (f) => f.branches.every((branch) => '辰戌丑未'.includes(branch)),
  本氣又都不是財或官殺: (f) => !f.present.includes('財星') && !f.present.includes('官殺'),
  '藏干裡雖有(.+?)，': (f, stems) => stems.split('、').every((stem) => f.hidden.includes(stem)),
  '本氣[又卻]?(?:不見|沒有)(食傷|財星)': (f, name) => !f.present.includes(name),
  '又[有見](食傷|財星)': (f, name) => f.present.includes(name),
  天干透出的食傷: (f) => f.shown.includes('食傷'),
  沒有別的天干相助: (f) => !f.shown.includes('比劫') && !f.shown.includes('印星'),
  '印星（.）又?多於比劫': (f) => f.share('印星') >= f.share('比劫'),
  '最大的(?:消耗來自)?(食傷|財星|官殺)': isLargest,
  '(比劫|食傷|財星|官殺|印星)（(.)）': (f, name, element) => f.role(element) === name,
  生於夏季: (f) =>
    '巳午未'.includes(f.branches[1]) && !f.branches.some((one) => '亥子'.includes(one)),
  '本氣中沒有(.)，但藏干裡有': (f, element) =>
    !f.present.includes(f.role(element)) && f.hidden.map(elementOf).includes(element),
  '藏干中都沒有(.)': (f, element) =>
    !f.present.includes(f.role(element)) && !f.hidden.map(elementOf).includes(element),
  '所以喜(.)、(.)': ({ chart }, ...elements) =>
    !chart.doubt && `${elements}` === `${chart.favourable}`,
  '屬(.)，依強弱來看卻是忌神': ({ chart }, element) => chart.unfavourable.includes(element),
};

test('what a sentence claims is true of its chart', () => {
  const reported = [
    '1990-05-14 08:00',
    '1990-01-09 08:00',
    '1990-01-24 08:00',
    '1991-04-28 08:00',
    '1990-02-16 16:00',
    '1990-02-24 16:00',
    '1994-03-07 19:47',
  ];
  const charts = [
    ...reported.map((when) => chartOf(when)),
    ...sampleCharts(3000).filter(
      ({ structure }, n) => n < 400 || /^[從化曲炎稼潤]/.test(structure),
    ),
    ...fc.sample(anyBirth, 60).map((birth) => buildChart({ ...birth, birthHour: null })),
  ];
  const made = charts.flatMap((chart) => {
    const [text, facts] = [textOf(chart), factsOf(chart)];
    return Object.entries(CLAIMS).flatMap(([claim, holds]) =>
      [...text.matchAll(new RegExp(claim, 'g'))].map(([said, ...parts]) => ({
        claim,
        said,
        text,
        isTrue: holds(facts, ...parts),
      })),
    );
  });
  expect(made.filter(({ isTrue }) => !isTrue).slice(0, 3)).toEqual([]);
  expect(new Set(made.map(({ claim }) => claim))).toEqual(new Set(Object.keys(CLAIMS)));
});

test.each([
  ['1990-05-14 08:00', /得月令相生/, /月令與日主同類/],
  ['1990-01-09 08:00', /有微根/, /無根|無生扶/],
  ['1990-01-24 08:00', /藏/, /都不見財與官殺/],
  ['1991-04-28 08:00', /四個地支都屬土/, /會齊/],
])('the chart of %s says %s, and not %s', (when, truth, falsehood) => {
  expect(textOf(chartOf(when))).toMatch(truth);
  expect(textOf(chartOf(when))).not.toMatch(falsehood);
});

test('a balanced chart is never shown with the score of a strong one', () => {
  expect(strengthReason(zh, chartOf('1990-02-16 16:00'))).toMatch(/54\.9 分.*中和/);
});

test('a relation says what it does to the strength', () => {
  const reasons = (chart) =>
    chartRelations(chart).map(
      (relation) => explain(zh, chart, { kind: 'relation', relation }).reason,
    );
  expect(reasons(chartOf('1990-02-03 10:00'))).toEqual([
    expect.not.stringContaining('一半'),
    expect.stringMatching(/時支 \[巳\] 扶助日主.*一半/),
  ]);
  const ofSets = sampleCharts(100)
    .flatMap(reasons)
    .filter((reason) => /構成三[合會]/.test(reason));
  expect(new Set(ofSets.map((reason) => reason.includes('一半的分數計入')))).toEqual(
    new Set([true]),
  );
});

test('a pillar that is only assumed says so', () => {
  const isAssumed = (chart, pillar) =>
    explain(zh, chart, { kind: 'branch', pillar }).reason.includes('假設');
  const { alternative } = chartOf('1990-02-04');
  expect(['year', 'month', 'day'].map((name) => isAssumed(alternative, name))).toEqual([
    true,
    true,
    false,
  ]);
  expect(isAssumed(chartOf('1943-05-20 10', { timeZone: 'Asia/Singapore' }), 'hour')).toBe(true);
});

test('a 夜子時 chart is explained by that school', () => {
  const reason = (pillar) =>
    explain(zh, chartOf('1990-02-03 23:30', { lateZi: 'sameDay' }), { kind: 'stem', pillar })
      .reason;
  expect(reason('day')).toMatch(/午夜才更換.*己亥/);
  expect(reason('hour')).toMatch(/次日的日干是 \[庚\].*丙子/);
});

test.each([
  [born('1990-02-03 10:00'), /^1999 年 7 月 30 日起運/],
  [born('1990-02-03 10'), /^約在 1999 年 7 月起運/],
  [born('1990-02-03 09', { byDoubleHour: true }), /^約在 1999 年 7 月起運/],
  [born('1990-02-03'), /約在 1999 年 8 月起運，可能相差兩個月/],
])('luck starts no more exactly than %j allows', (birth, text) => {
  expect(luckKey(zh, buildChart(birth), birth)).toMatch(text);
});
