import {
  type Chart,
  dateParts,
  type Gender,
  type IsoDate,
  type Judgement,
  judgementOf,
  labelledPillars,
  type Role,
} from '@/engine';
import type { Passage, Person } from '@/types/contract';

import { say, type Voice } from './voice';

export const ADULT_AGE = 18;
const ELDER_AGE = 70;

type Stage = 'unborn' | 'child' | 'adult' | 'elder';

/** The person whom findings are about. The name is left behind on purpose. */
export interface Subject {
  readonly voice: Voice;
  readonly chart: Chart;
  readonly balance: Judgement;
  readonly gender: Gender;
  readonly born: IsoDate;
  readonly today: IsoDate;
}

export function subjectOf({ birth, chart }: Person, today: IsoDate, voice: Voice): Subject {
  const balance = judgementOf(chart);
  return { voice, chart, balance, gender: birth.gender, born: birth.birthSolar, today };
}

export function birthYear({ born }: Subject): number {
  return dateParts(born).year;
}

export function stageOf(subject: Subject, date = subject.today): Stage {
  const birthday = subject.born.slice(4);
  const isUnder = (age: number): boolean => date < `${birthYear(subject) + age}${birthday}`;
  if (isUnder(0)) return 'unborn';
  if (isUnder(ADULT_AGE)) return 'child';
  return isUnder(ELDER_AGE) ? 'adult' : 'elder';
}

export function isMinor(subject: Subject, date?: IsoDate): boolean {
  return ['unborn', 'child'].includes(stageOf(subject, date));
}

export function spouseRole({ gender }: Subject): Role {
  return gender === 'M' ? 'wealth' : 'officer';
}

export function citePillars({ voice, chart }: Subject): string {
  return labelledPillars(chart)
    .map((pillar) => voice.ganzhi(pillar))
    .join(voice.t('explain.reasons.phrase.comma'));
}

/** What the birth data leaves in doubt. */
export function caveats(subject: Subject): Passage[] {
  const { voice, chart } = subject;
  const words = voice.words.caveat;
  const edges = chart.notes.flatMap((note) => {
    if (note.kind !== 'termUncertain') return [];
    const term = voice.t(`cycle.solarTerm.${note.term}`);
    return say(words.termEdge, { term, time: note.time, side: say(words[note.side]) });
  });
  return [
    ...(chart.pillars[3] ? [] : [say(words.unknownHour)]),
    ...edges,
    ...(stageOf(subject) === 'unborn' ? [say(words.unborn)] : []),
  ];
}
