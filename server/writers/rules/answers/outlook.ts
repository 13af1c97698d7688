import { type Prospect, prospectOf } from '@/engine';
import type { Passage } from '@/types/contract';

import { eventOf, themeOf } from '../../../findings/flows';
import { type Period, periodNames } from '../../../findings/periods';
import type { Subject } from '../../../findings/subject';
import { say } from '../../../findings/voice';
import type { Area, Question } from '../../../questions';
import { type Answer, isPast, matterOf, takesStance } from './answer';
import { because, betterYears, stirredIn, whenTheyTurn } from './when';

function prospectIn(subject: Subject, area: Area, period: Period): Prospect {
  return prospectOf(subject, area === 'fortune' ? 'life' : matterOf(area), period);
}

/** Periods with the same outlook share a sentence. */
export function outlooks(subject: Subject, area: Area, periods: Period[]): Passage[] {
  const { voice } = subject;
  const all = periods.map((period) => prospectIn(subject, area, period).outlook);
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
  const { stance } = prospectIn(subject, area, last);
  const isAhead = !isPast(subject, last);
  const isOne = periods.length === 1;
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
