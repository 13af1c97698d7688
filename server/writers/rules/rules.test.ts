import fc from 'fast-check';

import { buildChart } from '@/engine';
import {
  followupReplySchema,
  PAIRING_TYPES,
  pairingReplySchema,
  readingReplySchema,
} from '@/types/contract';
import { LANGUAGES } from '@/types/language';
import { anyBirth } from '@test/births';
import { followupRequest, newTarget, pairingRequest, person } from '@test/requests';

import { followupFindings, pairingFindings, readingFindings } from '../../findings';
import { rulesWriter } from '.';

const anyPerson = fc.tuple(anyBirth, fc.boolean()).map(([full, hasHour]) => {
  const birth = hasHour ? full : { ...full, birthHour: null, birthMinute: null };
  return { name: 'A', birth, chart: buildChart(birth) };
});
const anyAsking = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  today: anyBirth.map(({ birthSolar }) => birthSolar),
});
const anyPair = fc.record({
  type: fc.constantFrom(...PAIRING_TYPES),
  a: anyPerson,
  b: anyPerson.map((one) => ({ ...one, name: 'B' })),
});
const anyQuestion = fc
  .subarray([
    '事業',
    '財',
    '婚',
    '感情',
    '健康',
    '家人',
    '考試',
    '運勢',
    '2050',
    '明年',
    '分數',
    '吵',
    '建議',
  ])
  .map((words) => `${words.join(' ')}?`);

const JARGON =
  /日主|[正偏][財印]|七殺|正官|食[神傷]|傷官|比[肩劫]|劫財|[喜忌用]神|納音|大運|流年|[年月日時]柱|Day Master|pillar|nayin/;

function expectClean(passages, findings, language) {
  for (const { pro, plain } of passages) {
    expect(pro + plain).not.toMatch(/undefined|NaN|{{|\[[AB]\]|\n\n|（）|\(\)|\w+\.\w+\.\w+/);
    expect(plain).not.toMatch(language === 'en' ? /\p{Script=Han}/u : /[a-z]{2}/);
    expect(plain).not.toMatch(JARGON);
    expect(new Set(plain.split('\n')).size).toBe(plain.split('\n').length);
  }
  const ids = findings.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.join('')).toMatch(/^[a-z\d]+$/);
}
const linesIn = (passages) => passages.flatMap(({ pro }) => pro.split('\n')).length;
const ask = (kind, question, language = 'zh-Hant') =>
  rulesWriter.followup(followupRequest(newTarget(kind), { question, language }));

test('any reading fits the contract, whole and in the right words', async () => {
  await fc.assert(
    fc.asyncProperty(anyAsking, anyPerson, async (asking, one) => {
      const request = { ...asking, person: one };
      const { aspects } = readingReplySchema.parse(await rulesWriter.reading(request));
      const findings = Object.values(readingFindings(request));
      expectClean(aspects, findings.flat(), asking.language);
      expect(linesIn(aspects)).toBe(findings.flat().length);
      expect(Math.max(...findings.map(({ length }) => length))).toBeLessThanOrEqual(6);
    }),
    { numRuns: 150 },
  );
});

test('any pairing fits the contract, and cites the nayin', async () => {
  await fc.assert(
    fc.asyncProperty(anyAsking, anyPair, async (asking, pair) => {
      const request = { ...asking, ...pair };
      const reply = pairingReplySchema.parse(await rulesWriter.pairing(request));
      const passages = [reply.strengths, reply.challenges, reply.advice];
      const { score, ...sections } = pairingFindings(request);
      const findings = Object.values(sections).flat();
      expectClean(passages, findings, asking.language);
      expect(linesIn(passages)).toBe(findings.length);
      expect(reply.strengths.plain).toContain(` ${score} `);
      expect(reply.strengths.pro + reply.challenges.pro).toMatch(/納音|纳音|nayin/);
    }),
    { numRuns: 150 },
  );
});

test('any answer fits the contract', async () => {
  const anyTarget = fc.oneof(
    anyPerson.map((one) => ({ kind: 'profile', person: one })),
    anyPair.map((pair) => ({ kind: 'pairing', ...pair })),
  );
  await fc.assert(
    fc.asyncProperty(anyAsking, anyTarget, anyQuestion, async (asking, target, question) => {
      const request = { ...asking, target, question, messages: [] };
      const reply = followupReplySchema.parse(await rulesWriter.followup(request));
      expectClean([reply], followupFindings(request), asking.language);
    }),
    { numRuns: 150 },
  );
});

test('names go in as plain text, even those that look like placeholders', async () => {
  const { a, b } = pairingRequest();
  const request = pairingRequest({ a: { ...a, name: '[B]' }, b: { ...b, name: '$&{{x}}' } });
  expect((await rulesWriter.pairing(request)).strengths.plain).toMatch(/^\[B\]和\$&{{x}}的感情/);
});

test('the longest names still fit', async () => {
  const one = person('👨‍👩‍👧‍👦'.repeat(20));
  const reply = await rulesWriter.pairing(pairingRequest({ a: one, b: one, language: 'en' }));
  expect(pairingReplySchema.safeParse(reply).success).toBe(true);
});

test('a question about an aspect or a year gets that, and not the whole chart', async () => {
  expect((await ask('profile', '婚姻如何？')).pro).toContain('夫妻宮亥');
  const { pro } = await ask('profile', 'And next year?', 'en');
  expect(pro).toMatch(/^2028, 戊申/);
  expect(pro).not.toContain('The pillars are');
  expect((await ask('pairing', '我們為什麼常吵架？')).pro).toContain('巳申相刑');
});

test.each([
  ['profile', /cannot answer.*career.*name a year/],
  ['pairing', /cannot answer.*strengths.*name a year/],
])('on a %s it says when it cannot answer, and what it can', async (kind, text) => {
  expect((await ask(kind, 'What is for lunch?', 'en')).plain).toMatch(text);
});

test('a good year for money is no advice to buy', async () => {
  const { plain } = await ask('pairing', 'Should we buy stocks in 2028?', 'en');
  expect(plain).toMatch(/^A chart cannot tell you what to buy[^]*keep an eye on your budget/);
  expect(plain).not.toContain('take the lead');
});

test('a question about dying gets no year', async () => {
  const { pro, plain } = await ask('profile', '我 2029 年會死嗎？');
  expect(pro).toContain('不能推斷壽命');
  expect(pro + plain).not.toContain('2029');
});
