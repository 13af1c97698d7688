import type { Passage } from '@/types/contract';

import { eventOf, themeOf, toneOf } from '../../../findings/flows';
import { type Period, periodNames } from '../../../findings/periods';
import type { Subject } from '../../../findings/subject';
import { say } from '../../../findings/voice';
import type { Area, Question } from '../../../questions';
import { type Answer, isPast, matterOf, takesStance } from './answer';
import { because, betterYears, stirredIn, whenTheyTurn } from './when';

type Outlook = 'good' | 'even' | 'demanding' | 'active' | 'quiet';

/** By outlook: what to say to "should I?" when the area is quiet, and when it is stirred. */
const STANCES = {
  good: ['maybe', 'yes'],
  even: ['open', 'maybe'],
  demanding: ['wait', 'wait'],
  active: ['maybe', 'maybe'],
  quiet: ['open', 'open'],
} as const;

function isStirred(subject: Subject, area: Area, period: Period): boolean {
  return matterOf(area)
    ? stirredIn(subject, area, [period]).length > 0
    : area === 'fortune' && eventOf(subject, period).pro !== '';
}

/** A doubtful chart is told only whether a period is eventful. */
function outlookOf(subject: Subject, area: Area, period: Period): Outlook {
  const tone = toneOf(subject, period);
  if (tone !== 'unsure') return tone;
  return isStirred(subject, area, period) ? 'active' : 'quiet';
}

/** Periods with the same outlook share a sentence. */
export function outlooks(subject: Subject, area: Area, periods: Period[]): Passage[] {
  const { voice } = subject;
  const all = periods.map((period) => outlookOf(subject, area, period));
  return [...new Set(all)].map((outlook, index) => {
    const when = periodNames(
      voice,
      periods.filter((_, place) => all[place] === outlook),
    );
    const text = say(voice.words.answers.outlook[outlook], { when });
    return index > 0
      ? text
      : say(voice.words.answers.about, { topic: voice.words.areas[area].name, text });
  });
}

/** How an area stands in one period or a few. */
export function outlookAnswer(
  subject: Subject,
  area: Area,
  periods: Period[],
  question: Question,
): Answer {
  const { voice, judgement } = subject;
  const words = voice.words.answers;
  const last = periods.at(-1)!;
  const outlook = outlookOf(subject, area, last);
  const isAhead = !isPast(subject, last);
  const isOne = periods.length === 1;
  const stance = STANCES[outlook][isStirred(subject, area, last) ? 1 : 0];
  const [stirred] = stirredIn(subject, area, [last]);
  const looksFurther = stance !== 'yes' && !question.angles.includes('feared');
  const theme = say(matterOf(area) ? words.elsewhere : words.theme, {
    topic: voice.words.areas[area].name,
    theme: themeOf(subject, last),
    event: area === 'fortune' ? eventOf(subject, last) : '',
  });
  const step = say(voice.words.areas[area][stance === 'yes' || stance === 'maybe' ? 'go' : 'wait']);
  return {
    lead: [
      ...(isOne && isAhead && takesStance(question, area) ? [say(words.stance[stance])] : []),
      ...outlooks(subject, area, periods),
    ],
    grounds: [
      ...periods.map((period) => because(subject, period)),
      ...(isOne ? [stirred ?? theme] : []),
      ...(judgement.doubt ? [say(words.unsure)] : []),
      ...(last.month ? [whenTheyTurn(voice, periods)] : []),
      ...(looksFurther && !last.month ? betterYears(subject, area, periods) : []),
    ],
    step: isAhead ? step : undefined,
  };
}
