import { annualFlow, dateParts, flowYearOf, type IsoDate, luckPeriodOn } from '@/engine';
import type { Passage } from '@/types/contract';

import { periodFinding } from '../flows';
import { comingYears, luckPeriod, yearPeriod, YEARS_TOLD } from '../periods';
import { stageOf, type Subject } from '../subject';
import { taiSuiIn, taiSuiNames } from '../taiSui';
import { say, type Sentence } from '../voice';
import type { Card } from './card';

/** The luck period that holds a date, or why there is none. */
export function luckFinding(subject: Subject, date: IsoDate): Sentence {
  const { voice, chart } = subject;
  const period = luckPeriodOn(chart, date);
  if (period) return periodFinding(subject, luckPeriod(period));
  const { notBegun, over } = voice.words.trend;
  const start = chart.luck.startDate;
  return say(date < start ? notBegun : over, { year: start.slice(0, 4) });
}

/** Says when years begin, and whether one of these is still waiting for 立春. */
export function turnNote({ voice, chart, today }: Subject, years: readonly number[]): Passage {
  const words = voice.words.trend;
  const { year } = dateParts(today);
  if (flowYearOf(today) === year || !years.includes(year)) return say(words.turns);
  return say(words.notTurned, { year, ganzhi: voice.ganzhi(annualFlow(chart, year - 1)) });
}

export function trend(subject: Subject): Card {
  const { voice, chart, today } = subject;
  const words = voice.words.trend;
  const years = comingYears([subject], YEARS_TOLD);
  const [year = 0, ...later] = years;
  const relations = taiSuiIn(subject, year);
  const present = luckPeriodOn(chart, today);
  const next = present && luckPeriodOn(chart, `${Math.max(...years)}-12-31`);
  const first = yearPeriod(subject, year);
  return {
    verdict: periodFinding(subject, first),
    grounds: [
      ...(relations.length > 0
        ? [say(words.taiSui, { year, names: taiSuiNames(voice, relations) })]
        : []),
      ...later.map((each) => periodFinding(subject, yearPeriod(subject, each))),
      turnNote(subject, years),
      luckFinding(subject, today),
      ...(next && next !== present ? [periodFinding(subject, luckPeriod(next))] : []),
    ],
    step: say(words.step[stageOf(subject)], { tip: voice.words.god[first.tenGod].tip }),
  };
}
