import {
  annualFlow,
  type Branch,
  dateParts,
  elementOf,
  favourOf,
  findRelations,
  type Flow,
  flowYearOf,
  labelledPillars,
  luckPeriodOn,
  type PillarName,
  type Relation,
  type RelationKind,
  roleOf,
  type Stem,
  YEARS_A_PERIOD,
} from '@/engine';
import type { Passage } from '@/types/contract';

import { citeRelation, MOODS } from './relations';
import { isMinor, type Subject } from './subject';
import { say } from './voice';

export const YEARS_AHEAD = 3;

/** What a year can do to the natal branches that is worth telling, the strongest first. */
const TOLD: readonly RelationKind[] = ['六沖', '三刑', '六合', '三合', '三會', '相刑'];
const NEAREST_FIRST: readonly PillarName[] = ['day', 'year', 'month', 'hour'];

export type Tone = 'good' | 'even' | 'demanding';
type YearRelation = Relation<PillarName | 'flow'>;

/** This calendar year and the next two, or the first three that everyone has been born for. */
export function comingYears(...subjects: Subject[]): number[] {
  const starts = subjects.flatMap(({ today, born }) => [dateParts(today).year, flowYearOf(born)]);
  return Array.from({ length: YEARS_AHEAD }, (_, n) => Math.max(...starts) + n);
}

export function toneOf({ balance }: Subject, { stem, branch }: Flow): Tone {
  const favours = [stem, branch].map((character) => favourOf(balance, elementOf(character)));
  const helps = favours.includes('favourable');
  if (helps === favours.includes('unfavourable')) return 'even';
  return helps ? 'good' : 'demanding';
}

/** A flow's ten gods, whether its elements are wanted, and what it turns the mind to. */
export function describeFlow(subject: Subject, flow: Flow, year: number): Passage {
  const { voice, chart, balance } = subject;
  const { words } = voice;
  const favour = (character: Stem | Branch): Passage =>
    say(words.year[favourOf(balance, elementOf(character))], {
      element: voice.element(elementOf(character)),
    });
  return say(words.year.flow, {
    god: voice.t(`terms.tenGod.${flow.tenGod}`),
    branchGod: voice.t(`terms.tenGod.${flow.branchTenGod}`),
    favours: voice.list([flow.stem, flow.branch].map(favour)),
    tone: say(words.year[toneOf(subject, flow)]),
    theme: isMinor(subject, `${year}-12-31`)
      ? words.childTheme[roleOf(chart, elementOf(flow.stem))]
      : words.god[flow.tenGod].theme,
  });
}

/** The strongest relation between a year's branch and one natal branch. */
export function relationWith(
  { chart }: Subject,
  year: number,
  palace: PillarName,
): YearRelation | undefined {
  const flow = { ...annualFlow(chart, year), label: 'flow' } as const;
  const relations = findRelations<PillarName | 'flow'>([flow, ...labelledPillars(chart)]).filter(
    ({ members }) => ['flow', palace].every((name) => members.some(({ label }) => label === name)),
  );
  return TOLD.flatMap((told) => relations.filter(({ kind }) => kind === told))[0];
}

export function citeYearRelation({ voice }: Subject, relation: YearRelation): Passage {
  return citeRelation(voice, relation, (label) =>
    label === 'flow' ? voice.words.cite.flow : voice.pillar(label),
  );
}

function eventsOf(subject: Subject, year: number): Passage[] {
  const { voice, chart } = subject;
  const words = voice.words.year;
  const met = NEAREST_FIRST.flatMap((palace) => {
    const relation = relationWith(subject, year, palace);
    return relation ? { palace, relation } : [];
  }).sort((x, y) => TOLD.indexOf(x.relation.kind) - TOLD.indexOf(y.relation.kind));
  const events = met.slice(0, 1).map(({ palace, relation }) => {
    const mood = MOODS[relation.kind];
    return say(mood === 'clash' || mood === 'strain' ? words[mood] : words.harmony, {
      cited: citeYearRelation(subject, relation),
      area: words.area[palace],
    });
  });
  const isOwnYear = annualFlow(chart, year).branch === chart.pillars[0].branch;
  return isOwnYear && year > flowYearOf(subject.born) ? [...events, say(words.ownYear)] : events;
}

export function yearFinding(subject: Subject, year: number): Passage {
  const { voice, chart, born } = subject;
  if (year < flowYearOf(born)) return say(voice.words.year.beforeBirth, { year });
  const flow = annualFlow(chart, year);
  const lead = say(voice.words.year.lead, {
    year,
    ganzhi: voice.ganzhi(flow),
    flow: describeFlow(subject, flow, year),
  });
  const tip = isMinor(subject, `${year}-12-31`)
    ? []
    : [say(['', voice.words.god[flow.tenGod].tip])];
  return voice.sentences([lead, ...tip, ...eventsOf(subject, year)]);
}

/** The luck period that holds a date, or why there is none. */
export function luckFinding(subject: Subject, date: string): Passage {
  const { voice, chart } = subject;
  const words = voice.words.luck;
  const period = luckPeriodOn(chart, date);
  if (!period) {
    const start = chart.luck.startDate;
    return say(date < start ? words.notBegun : words.over, { year: start.slice(0, 4) });
  }
  return say(words.period, {
    ganzhi: voice.ganzhi(period),
    from: period.startYear,
    to: period.startYear + YEARS_A_PERIOD,
    flow: describeFlow(subject, period, Number(date.slice(0, 4))),
  });
}

export function trend(subject: Subject): Passage[] {
  const { voice, chart, today, born } = subject;
  const years = comingYears(subject);
  const present = luckPeriodOn(chart, today);
  const next = present && luckPeriodOn(chart, `${Math.max(...years)}-12-31`);
  const luck = [luckFinding(subject, today)];
  if (next && next !== present) {
    const theme = describeFlow(subject, next, next.startYear);
    const slots = { year: next.startYear, ganzhi: voice.ganzhi(next), flow: theme };
    luck.push(say(voice.words.luck.next, slots));
  }
  const running = flowYearOf(today);
  const turn =
    born <= today && !years.includes(running)
      ? say(voice.words.year.notTurned, {
          year: running + 1,
          ganzhi: voice.ganzhi(annualFlow(chart, running)),
        })
      : say(voice.words.year.turns);
  return [voice.sentences(luck), ...years.map((year) => yearFinding(subject, year)), turn];
}
