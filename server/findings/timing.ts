import {
  annualFlow,
  elementOf,
  type PillarName,
  type Role,
  roleOf,
  type Spirit,
  spiritsCarried,
} from '@/engine';
import type { Aspect, Passage } from '@/types/contract';

import { ADULT_AGE, birthYear, spouseRole, stageOf, type Subject } from './subject';
import { say } from './voice';
import { citeYearRelation, comingYears, relationWith, toneOf } from './years';

const SCHOOL_AGE = 6;

interface Trigger {
  readonly role?: Role | 'spouse';
  readonly stars?: readonly Spirit[];
  readonly palace?: PillarName;
  /** The age that a person must reach in the year for it to matter. */
  readonly fromAge: number;
}

/** What a year must bring to stir an aspect: a ten god, a star, or a relation with a palace. */
const TRIGGERS: Partial<Record<Aspect, Trigger>> = {
  career: { role: 'officer', stars: ['將星', '驛馬'], palace: 'month', fromAge: ADULT_AGE },
  wealth: { role: 'wealth', stars: ['祿神'], fromAge: ADULT_AGE },
  romance: { role: 'spouse', stars: ['桃花', '紅鸞', '天喜'], fromAge: ADULT_AGE },
  marriage: { role: 'spouse', stars: ['紅鸞'], palace: 'day', fromAge: ADULT_AGE },
  family: { palace: 'year', fromAge: 0 },
  study: { role: 'resource', stars: ['文昌貴人'], fromAge: SCHOOL_AGE },
  relationships: { role: 'peer', stars: ['天乙貴人'], fromAge: SCHOOL_AGE },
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
    ...[...new Set(gods)].map((god) => voice.t(`terms.tenGod.${god}`)),
    ...stars.map((star) => voice.t(`terms.spirit.${star}`)),
    ...(relation ? [citeYearRelation(subject, relation)] : []),
  ];
}

/** Which of some years stir an aspect most. Nothing, where the aspect or the age has no such timing. */
export function timingIn(subject: Subject, aspect: Aspect, asked: number[]): Passage[] {
  const { voice, chart } = subject;
  const trigger = TRIGGERS[aspect];
  const years = asked.filter((year) => year - birthYear(subject) >= (trigger?.fromAge ?? 0));
  if (!trigger || years.length === 0) return [];

  const words = voice.words.timing;
  const topic = voice.words.topic[aspect];
  const all = years.map((year) => ({ year, signs: signsIn(subject, year, trigger) }));
  const most = Math.max(1, ...all.map(({ signs }) => signs.length));
  const stirred = all.filter(({ signs }) => signs.length === most);
  if (stirred.length === 0) return [say(words.quiet, { topic, years: voice.list(years) })];

  const tones = new Set(stirred.map(({ year }) => toneOf(subject, annualFlow(chart, year))));
  const [tone = 'even'] = tones.size === 1 ? tones : [];
  const cited = stirred.map(({ year, signs }) =>
    say(words.signs, { year, signs: voice.list(signs) }),
  );
  return [
    say(words.stirred, {
      topic,
      degree: say(years.length > stirred.length ? words.most : words.some),
      years: voice.list(stirred.map(({ year }) => year)),
      cited: cited.map(({ pro }) => pro).join(voice.words.grammar.semicolon),
      // "Seize the moment", said of money, would be advice to invest.
      advice: say(aspect === 'wealth' ? words.budget : words[tone]),
    }),
  ];
}

/** Timing is not pressed on the old, unless they name a year. */
export function comingTiming(subject: Subject, aspect: Aspect): Passage[] {
  return stageOf(subject) === 'elder' ? [] : timingIn(subject, aspect, comingYears(subject));
}
