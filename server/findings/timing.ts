import {
  annualFlow,
  elementOf,
  flowYearOf,
  type PillarName,
  type Role,
  roleOf,
  type Spirit,
  spiritsCarried,
} from '@/engine';
import type { Aspect, Passage } from '@/types/contract';

import { isMinor, spouseRole, stageOf, type Subject } from './subject';
import { say } from './voice';
import { citeYearRelation, comingYears, relationWith, toneOf } from './years';

interface Trigger {
  readonly role?: Role | 'spouse';
  readonly stars?: readonly Spirit[];
  readonly palace?: PillarName;
  readonly isForAdults?: true;
}

/** What a year must bring to stir an aspect: a ten god, a star, or a relation with a palace. */
const TRIGGERS: Partial<Record<Aspect, Trigger>> = {
  career: { role: 'officer', stars: ['將星', '驛馬'], isForAdults: true },
  wealth: { role: 'wealth', stars: ['祿神'], isForAdults: true },
  romance: { role: 'spouse', stars: ['桃花', '紅鸞', '天喜'], isForAdults: true },
  marriage: { role: 'spouse', stars: ['紅鸞'], palace: 'day', isForAdults: true },
  family: { palace: 'year' },
  study: { role: 'resource', stars: ['文昌貴人'] },
  relationships: { role: 'peer', stars: ['天乙貴人'] },
};

function signsIn(subject: Subject, year: number, trigger: Trigger): (string | Passage)[] {
  const { voice, chart } = subject;
  const flow = annualFlow(chart, year);
  const role = trigger.role === 'spouse' ? spouseRole(subject) : trigger.role;
  const gods = [
    ...(roleOf(chart, elementOf(flow.stem)) === role ? [flow.tenGod] : []),
    ...(roleOf(chart, elementOf(flow.branch)) === role ? [flow.branchTenGod] : []),
  ];
  const stars = spiritsCarried(chart, flow).filter((star) => trigger.stars?.includes(star));
  const relation = trigger.palace && relationWith(subject, year, trigger.palace);
  return [
    ...gods.map((god) => voice.t(`terms.tenGod.${god}`)),
    ...stars.map((star) => voice.t(`terms.spirit.${star}`)),
    ...(relation ? [citeYearRelation(subject, relation)] : []),
  ];
}

/** Which of some years stir an aspect. Nothing, where the aspect or the age has no such timing. */
export function timingIn(subject: Subject, aspect: Aspect, asked: number[]): Passage[] {
  const { voice, chart } = subject;
  const trigger = TRIGGERS[aspect];
  const years = asked.filter(
    (year) =>
      year >= flowYearOf(subject.born) &&
      !(trigger?.isForAdults && isMinor(subject, `${year}-01-01`)),
  );
  if (!trigger || years.length === 0) return [];

  const words = voice.words.timing;
  const topic = voice.words.topic[aspect];
  const stirred = years
    .map((year) => ({ year, signs: signsIn(subject, year, trigger) }))
    .filter(({ signs }) => signs.length > 0);
  if (stirred.length === 0) return [say(words.quiet, { topic, years: voice.list(years) })];

  const tones = new Set(stirred.map(({ year }) => toneOf(subject, annualFlow(chart, year))));
  const [tone = 'even'] = tones.size === 1 ? tones : [];
  const cited = stirred.map(({ year, signs }) =>
    say(words.signs, { year, signs: voice.list(signs) }),
  );
  return [
    say(words.stirred, {
      topic,
      years: voice.list(stirred.map(({ year }) => year)),
      cited: cited.map(({ pro }) => pro).join(voice.words.grammar.semicolon),
      advice: say(words[tone]),
    }),
  ];
}

/** Unasked, the timing of work and love is not pressed on the old. */
export function comingTiming(subject: Subject, aspect: Aspect): Passage[] {
  return stageOf(subject) === 'elder' ? [] : timingIn(subject, aspect, comingYears(subject));
}
