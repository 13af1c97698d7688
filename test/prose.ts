import fc from 'fast-check';

import { buildChart } from '@/engine';
import { PAIRING_TYPES } from '@/types/contract';
import { LANGUAGES } from '@/types/language';

import { anyBirth } from './births';

export const anyPerson = fc.tuple(anyBirth, fc.boolean()).map(([full, hasHour]) => {
  const birth = hasHour ? full : { ...full, birthHour: null, birthMinute: null };
  return { name: 'A', birth, chart: buildChart(birth) };
});

export const anyAsking = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  today: anyBirth.map(({ birthSolar }) => birthSolar),
});

export const anyPair = fc.record({
  type: fc.constantFrom(...PAIRING_TYPES),
  a: anyPerson,
  b: anyPerson.map((one) => ({ ...one, name: 'B' })),
});

const JARGON =
  /日主|[正偏][財财印]|七[殺杀]|正官|官[殺杀]|食[神傷伤]|[傷伤]官|比[肩劫]|劫[財财]|[喜忌用]神|身[強强弱]|[納纳]音|大[運运]|流[年月]|[年月日時时]柱|Day Master|pillar|nayin|luck period|\bstem\b|\bbranch/;

export function expectWhole({ pro, plain }) {
  expect(`${pro} ${plain}`).not.toMatch(/\p{Script=Han}\d|[\d%]\p{Script=Han}/u);
  expect(`${pro} ${plain}`).not.toMatch(
    /undefined|NaN|{{|\[[AB]\]|\n\n|\n$|（）|\(\)|，。|  |\w+\.\w+\.\w+/,
  );
}

export function expectPlain({ plain }, language) {
  expect(plain).not.toMatch(language === 'en' ? /\p{Script=Han}/u : /[a-z]{2}/);
  expect(plain).not.toMatch(JARGON);
}

export function expectNothingTwice(passages) {
  for (const version of ['pro', 'plain']) {
    const sentences = passages.flatMap((passage) =>
      passage[version].split(/(?<=。)\s*|(?<=\.)\s+/),
    );
    expect(sentences.filter((one, index) => sentences.indexOf(one) < index)).toEqual([]);
  }
}
