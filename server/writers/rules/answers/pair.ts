import { bestForBoth, hardForBoth, scoreBand, sharedTone, SIDES, USUAL_SCORES } from '@/engine';
import type { Passage } from '@/types/contract';

import { CARDS } from '../../../findings/aspects';
import { aboutEach, type Pair, wordedType } from '../../../findings/pair';
import {
  challenges,
  counsel,
  scoreWorking,
  type SharedPeriod,
  strengths,
  toEach,
  together,
} from '../../../findings/pairSections';
import { periodNames, rangeName } from '../../../findings/periods';
import { say } from '../../../findings/voice';
import { type Area, isArea, namesTime, type Question, type Topic } from '../../../questions';
import { type Answer, asksWhen, matterOf, MOST_TOLD, periodsAsked, takesStance } from './answer';
import { personAnswer } from './person';
import { isOfAge, stirredIn, whenAnswer, whenTheyTurn, wrongAge } from './when';

const mainFactors = (pair: Pair): Passage[] => {
  const words = pair.voice.words.answers.pair;
  return [
    say(words.best, { text: strengths(pair)[0]! }),
    say(words.hardest, { text: challenges(pair)[0]! }),
  ];
};

function sharedPeriods({ a, b }: Pair, question: Question): SharedPeriod[] {
  const ofB = periodsAsked(b, [a, b], question);
  return periodsAsked(a, [a, b], question).map((period, index) => ({ a: period, b: ofB[index]! }));
}

const topicName = (pair: Pair, area: Area): string =>
  area === 'fortune'
    ? pair.voice.words.pair.type[wordedType(pair)].name
    : pair.voice.words.areas[area].name;

function stepOf(pair: Pair, area: Area): Passage | undefined {
  const { words } = pair.voice;
  if (area === 'fortune' || area === 'romance') return counsel(pair)[0];
  return say(area === 'career' ? words.pair.type.business.advice : words.areas[area].help);
}

const stirredForEach = (pair: Pair, area: Area, periods: SharedPeriod[]): Passage[] =>
  aboutEach(pair, (subject, side) =>
    stirredIn(
      subject,
      area,
      periods.map((period) => period[side]),
    ),
  );

function whenForBoth(pair: Pair, area: Area, periods: SharedPeriod[], isWary: boolean): Answer {
  const { voice } = pair;
  const words = voice.words.answers.pair;
  const found = isWary
    ? hardForBoth(pair, periods)
    : bestForBoth(pair, matterOf(area), periods).slice(0, MOST_TOLD);
  const all = periods.map(({ a }) => a);
  const slots = {
    topic: topicName(pair, area),
    range: rangeName(voice, all),
    when: periodNames(
      voice,
      found.map(({ a }) => a),
    ),
  };
  if (found.length === 0) {
    const each = aboutEach(pair, (subject, side) => [
      ...whenAnswer(
        subject,
        area,
        periods.map((period) => period[side]),
        isWary,
      ).lead,
    ]);
    return { lead: [say(words.none, slots)], grounds: each, step: stepOf(pair, area) };
  }
  const stirred = isWary ? [] : stirredForEach(pair, area, found);
  const grounds =
    stirred.length > 0 ? stirred : found.slice(0, 1).map((period) => toEach(pair, period));
  return {
    lead: [say(isWary ? voice.words.answers.when.demanding : words.both, slots)],
    grounds: [...grounds, whenTheyTurn(voice, all)],
    step: stepOf(pair, area),
  };
}

function areaForBoth(pair: Pair, area: Area, question: Question): Answer {
  const { answers } = pair.voice.words;
  const asked = sharedPeriods(pair, question);
  const periods = asked.filter((period) =>
    SIDES.every((side) => isOfAge(pair[side], area, [period[side]])),
  );
  const [first, second] = periods;
  const step = stepOf(pair, area);
  const topic = topicName(pair, area);
  if (!first) {
    const own = asked.map(({ a }) => a);
    return { lead: [wrongAge([pair.a, pair.b], area, own)], grounds: mainFactors(pair) };
  }
  if (asksWhen(question) || periods.length > MOST_TOLD)
    return whenForBoth(pair, area, periods, question.angles.includes('worst'));
  if (namesTime(question.times)) {
    const tone = sharedTone(pair, first);
    const stance =
      answers.pair.stance[tone === 'good' ? 'yes' : tone === 'demanding' ? 'wait' : 'open'];
    const stirred = stirredForEach(pair, area, periods);
    const text = pair.voice.sentences(together(pair, periods));
    return {
      lead: [
        ...(!second && takesStance(question, area) ? [say(stance)] : []),
        say(answers.about, { topic, text }),
      ],
      grounds: stirred.length > 0 ? stirred : periods.map((period) => toEach(pair, period)),
      step,
    };
  }
  const { score } = pair.comparison;
  const slots = { topic, score, footing: answers.pair.footing[scoreBand(score)] };
  if (area === 'fortune' || question.angles.includes('feared')) {
    return {
      lead: [say(answers.pair.bond, slots)],
      grounds: mainFactors(pair),
      step: stepOf(pair, 'fortune'),
    };
  }
  const own =
    area === 'career' || area === 'wealth'
      ? aboutEach(pair, (subject) => [CARDS[area](subject).verdict])
      : mainFactors(pair);
  const when = areaForBoth(pair, area, { ...question, kind: 'when', angles: [] });
  return {
    lead: [say(answers.pair.shared, slots)],
    grounds: [...own, ...when.lead],
    step,
  };
}

export function pairAnswer(pair: Pair, topic: Topic, question: Question): Answer {
  const words = pair.voice.words.answers.pair;
  const [step, ...advice] = counsel(pair);
  const [best, ...good] = strengths(pair);
  const [hardest, ...hard] = challenges(pair);
  const isTimed = asksWhen(question) || namesTime(question.times);
  // Between friends, kin or partners, 感情 and "relationship" mean the bond itself.
  if (topic === 'bond' || (topic === 'romance' && (wordedType(pair) !== 'love' || !isTimed))) {
    return areaForBoth(pair, 'fortune', question);
  }
  switch (topic) {
    case 'score':
      return {
        lead: [scoreWorking(pair)],
        grounds: [say(words.usual, USUAL_SCORES), ...mainFactors(pair)],
      };
    case 'strengths':
      return {
        lead: [say(words.best, { text: best! })],
        grounds: good.slice(0, 2),
        step: advice.at(-1) ?? step,
      };
    case 'challenges':
      return isTimed
        ? areaForBoth(pair, 'fortune', { ...question, angles: [...question.angles, 'worst'] })
        : { lead: [say(words.hardest, { text: hardest! })], grounds: hard.slice(0, 2), step };
    case 'advice':
      return { lead: [step!, ...advice.slice(0, 1)], grounds: mainFactors(pair).reverse() };
  }
  if (isArea(topic) && topic !== 'health') return areaForBoth(pair, topic, question);
  const lead = aboutEach(pair, (subject) => [...personAnswer(subject, topic, question).lead]);
  return { lead, grounds: topic === 'personality' ? mainFactors(pair) : [] };
}
