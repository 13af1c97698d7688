import fc from 'fast-check';
import { EarthBranch, HeavenStem } from 'tyme4ts';

import { chartOf, pillarsFrom } from '@test/births';

import { SIXTY } from '../cycle';
import { chartRelations, findRelations } from './relations';

const labelled = (pillars) => pillars.map((pillar, label) => ({ ...pillar, label }));
const text = ({ kind, members, element }) =>
  `${kind} ${members.map(({ character, label }) => character + label).join('')}${element ?? ''}`;
const relationsIn = (pillars) => findRelations(labelled(pillarsFrom(pillars))).map(text);

test.each([
  ['甲子 己丑', ['五合 甲0己1土', '六合 子0丑1土']],
  ['庚午 甲子', ['相沖 甲1庚0', '六沖 子1午0']],
  ['甲申 乙巳', ['六合 巳1申0水', '相刑 巳1申0', '六破 巳1申0']],
  ['甲子 甲辰', ['半合 子0辰1水']],
  ['甲申 甲辰', []],
  ['甲辰 甲子 甲申', ['三合 申2子1辰0水']],
  ['甲寅 乙卯 甲辰', ['三會 寅0卯1辰2木', '六害 卯1辰2']],
  ['乙丑 甲戌 乙未', ['六沖 丑0未2', '三刑 丑0戌1未2', '六破 未2戌1']],
  ['甲午 丙午 戊午', ['自刑 午0午1', '自刑 午0午2', '自刑 午1午2']],
  ['甲子 丙子', []],
  ['甲子 乙卯 乙酉', ['六沖 卯1酉2', '相刑 子0卯1', '六破 子0酉2']],
])('%s holds %j', (pillars, expected) => {
  expect(relationsIn(pillars)).toEqual(expected);
});

test("a chart's relations name their pillars", () => {
  expect(chartRelations(chartOf('1990-02-03 10:00')).map(text)).toEqual([
    '六沖 巳year亥day',
    '六沖 巳hour亥day',
  ]);
  expect(chartRelations(chartOf('1990-02-03')).map(text)).toEqual(['六沖 巳year亥day']);
});

test('combinations, clashes and harms of every two pillars equal those of tyme4ts', () => {
  for (const a of SIXTY) {
    const branch = EarthBranch.fromName(a.branch);
    const partners = {
      五合: HeavenStem.fromName(a.stem).getCombine(),
      六合: branch.getCombine(),
      六沖: branch.getOpposite(),
      六害: branch.getHarm(),
    };
    const kinds = Object.keys(partners);
    const found = SIXTY.map((b) =>
      findRelations(labelled([a, b]))
        .map(({ kind }) => kind)
        .filter((kind) => kinds.includes(kind)),
    );
    expect(found).toEqual(
      SIXTY.map((b) =>
        kinds.filter((kind) => [b.stem, b.branch].includes(partners[kind].getName())),
      ),
    );
  }
});

test('the order of the pillars does not matter', () => {
  const summary = (pillars) =>
    findRelations(pillars)
      .map(({ kind, members }) => kind + members.map(({ label }) => label).sort())
      .sort();
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...SIXTY), { maxLength: 8 }).map(labelled), (pillars) => {
      expect(summary([...pillars].reverse())).toEqual(summary(pillars));
    }),
  );
});
