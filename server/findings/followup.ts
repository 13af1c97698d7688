import type { Aspect, FollowupRequest, Passage } from '@/types/contract';

import { ageNote, aspectFindings, FINDERS } from './aspects';
import { aboutEach, type Pair, pairOf, wordedType } from './pair';
import {
  challenges,
  counsel,
  pairYear,
  pairYears,
  strengths,
  summary,
  yearVerdict,
} from './pairSections';
import { type PairTopic, type Topics, topicsOf } from './question';
import { birthYear, caveats, type Subject, subjectOf } from './subject';
import { comingTiming, timingIn } from './timing';
import { type Finding, numbered, say, Voice } from './voice';
import { comingYears, luckFinding, turnNote, yearFinding } from './years';

const PAIR_FINDERS: Record<PairTopic, (pair: Pair) => Passage[]> = {
  score: (pair) => [...summary(pair), ...mainFactors(pair)],
  strengths,
  challenges,
  advice: counsel,
};

function mainFactors(pair: Pair): Passage[] {
  return [...strengths(pair).slice(0, 1), ...challenges(pair).slice(0, 1)];
}

/** An aspect in brief: its timing, and its main finding. Health keeps its warning. */
function brief(subject: Subject, aspect: Aspect, years: number[]): Passage[] {
  return [
    ...timingIn(subject, aspect, years),
    ...ageNote(subject, aspect),
    ...FINDERS[aspect](subject).slice(0, aspect === 'health' ? undefined : 1),
  ];
}

function aboutPerson(subject: Subject, { aspects, years }: Topics): Passage[] {
  if (years.length === 0) {
    return aspects.flatMap((aspect) => [
      ...comingTiming(subject, aspect),
      ...aspectFindings(subject, aspect),
    ]);
  }
  const flows = years.map((year) => yearFinding(subject, year));
  const lived = years.find((year) => year >= birthYear(subject));
  if (lived === undefined) return flows;
  return [
    ...aspects.flatMap((aspect) => brief(subject, aspect, years)),
    ...flows,
    luckFinding(subject, `${lived}-12-31`),
    turnNote(subject, years),
  ];
}

function aboutPair(pair: Pair, { aspects, years, pairTopics }: Topics): Passage[] {
  // Between friends, kin or partners, 感情 and "relationship" mean the bond itself.
  const isOwnBond = (aspect: Aspect): boolean =>
    aspect === 'romance' && wordedType(pair) !== 'love';
  const personal = aspects.filter((aspect) => aspect !== 'trend' && !isOwnBond(aspect));
  const timed = years.length > 0 ? years : comingYears(pair.a, pair.b);
  const isGeneral = years.length + pairTopics.length === 0 && !aspects.includes('trend');
  return [
    ...years.map((year) =>
      pair.voice.sentences([pairYear(pair, year), ...yearVerdict(pair, year)]),
    ),
    ...pairTopics.flatMap((topic) => PAIR_FINDERS[topic](pair)),
    ...(aspects.includes('trend') ? pairYears(pair) : []),
    ...(isGeneral && aspects.length > 0 ? mainFactors(pair) : []),
    ...personal.flatMap((aspect) => aboutEach(pair, (subject) => brief(subject, aspect, timed))),
    ...(years.length > 0 ? [turnNote(pair.a, years)] : []),
  ];
}

/** The findings that answer a question, and those that any answer may rest on. */
export function findForQuestion(request: FollowupRequest): Record<'answer' | 'main', Finding[]> {
  const { language, today, target, messages, question } = request;
  const voice = new Voice(language);
  const previous = messages.findLast((message) => message.role === 'user');
  const topics = topicsOf(question, today, previous?.text);

  let found: Passage[];
  let main: Passage[];
  if (target.kind === 'profile') {
    const subject = subjectOf(target.person, today, voice);
    found = aboutPerson(subject, topics);
    if (found.length > 0) found.push(...caveats(subject));
    main = [...FINDERS.overview(subject), luckFinding(subject, today)];
  } else {
    const pair = pairOf(target, today, voice);
    found = aboutPair(pair, topics);
    main = PAIR_FINDERS.score(pair);
  }

  // Whatever followed a question about dying would be read as its answer.
  const limits = topics.limits.map((limit) => say(voice.words.limit[limit]));
  const answer = topics.limits.includes('lifespan') ? limits : [...limits, ...found];
  const isFirst = (passage: Passage): boolean =>
    [...answer, ...main].find(({ pro }) => pro === passage.pro) === passage;
  return {
    answer: numbered('q', answer.filter(isFirst)),
    main: numbered('main', main.filter(isFirst)),
  };
}
