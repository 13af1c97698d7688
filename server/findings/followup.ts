import { flowYearOf } from '@/engine';
import type { FollowupRequest, Passage } from '@/types/contract';

import { ageNote, aspectFindings, FINDERS } from './aspects';
import { aboutEach, type Pair, pairOf } from './pair';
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
import { caveats, type Subject, subjectOf } from './subject';
import { comingTiming, timingIn } from './timing';
import { type Finding, numbered, say, Voice } from './voice';
import { comingYears, luckFinding, yearFinding } from './years';

const PAIR_FINDERS: Record<PairTopic, (pair: Pair) => Passage[]> = {
  score: (pair) => [...summary(pair), ...mainFactors(pair)],
  strengths,
  challenges,
  advice: counsel,
};

function mainFactors(pair: Pair): Passage[] {
  return [...strengths(pair).slice(0, 1), ...challenges(pair).slice(0, 1)];
}

function aboutPerson(subject: Subject, { aspects, years }: Topics): Passage[] {
  const [first] = years;
  if (first === undefined) {
    return aspects.flatMap((aspect) => [
      ...aspectFindings(subject, aspect),
      ...comingTiming(subject, aspect),
    ]);
  }
  return [
    ...years.map((year) => yearFinding(subject, year)),
    ...aspects.flatMap((aspect) => [
      ...timingIn(subject, aspect, years),
      ...ageNote(subject, aspect),
      ...FINDERS[aspect](subject).slice(0, aspect === 'health' ? undefined : 1),
    ]),
    ...(first < flowYearOf(subject.born) ? [] : [luckFinding(subject, `${first}-12-31`)]),
    say(subject.voice.words.year.turns),
  ];
}

function aboutPair(pair: Pair, { aspects, years, pairTopics }: Topics): Passage[] {
  const personal = aspects.filter((aspect) => aspect !== 'trend');
  const timed = years.length > 0 ? years : comingYears(pair.a, pair.b);
  return [
    ...years.map((year) =>
      pair.voice.sentences([pairYear(pair, year), ...yearVerdict(pair, year)]),
    ),
    ...pairTopics.flatMap((topic) => PAIR_FINDERS[topic](pair)),
    ...(aspects.includes('trend') ? pairYears(pair) : []),
    ...personal.flatMap((aspect) =>
      aboutEach(pair, (subject) => [
        ...ageNote(subject, aspect),
        ...FINDERS[aspect](subject).slice(0, 1),
        ...timingIn(subject, aspect, timed),
      ]),
    ),
    ...(personal.length > 0 && years.length === 0 ? mainFactors(pair) : []),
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
