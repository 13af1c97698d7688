import {
  annualFlow,
  dateParts,
  elementOf,
  type Favour,
  favourOf,
  findRelations,
  type Flow,
  flowYearOf,
  labelledPillars,
  luckPeriodOn,
  type PillarName,
  type Relation,
  YEARS_A_PERIOD,
} from '@/engine';
import { placeName } from '@/explain/chart/phrases';
import type { Passage } from '@/types/contract';

import { citeRelation, MOODS } from './relations';
import { birthYear, isMinor, type Subject } from './subject';
import { say } from './voice';

export const YEARS_AHEAD = 3;

/** What a year can do to the natal branches that is worth telling, the strongest first. */
const TOLD = ['六沖', '三刑', '六合', '三合', '三會', '相刑'] as const;
const NEAREST_FIRST: readonly PillarName[] = ['day', 'year', 'month', 'hour'];

type Tone = 'good' | 'even' | 'demanding';
type YearRelation = Relation<PillarName | 'flow'>;

/** This calendar year and the next two, or the first three that everyone has been born for. */
export function comingYears(...subjects: Subject[]): number[] {
  const starts = subjects.flatMap((one) => [dateParts(one.today).year, birthYear(one)]);
  return Array.from({ length: YEARS_AHEAD }, (_, n) => Math.max(...starts) + n);
}

function favoursOf({ balance }: Subject, { stem, branch }: Flow): [Favour, Favour] {
  return [favourOf(balance, elementOf(stem)), favourOf(balance, elementOf(branch))];
}

export function toneOf(subject: Subject, flow: Flow): Tone {
  const favours = favoursOf(subject, flow);
  const helps = favours.includes('favourable');
  if (helps === favours.includes('unfavourable')) return 'even';
  return helps ? 'good' : 'demanding';
}

/** A flow's ten gods, whether its elements are wanted, and what it turns the mind to. */
export function describeFlow(subject: Subject, flow: Flow, year: number): Passage {
  const { voice } = subject;
  const { words } = voice;
  const favours = favoursOf(subject, flow);
  const elements = [flow.stem, flow.branch].map((one) => voice.element(elementOf(one)));
  const verdicts = favours.map((favour) =>
    say(words.year[favour], {
      elements: voice.list(elements.filter((_, index) => favours[index] === favour)),
    }),
  );
  return say(words.year.flow, {
    god: voice.t(`terms.tenGod.${flow.tenGod}`),
    branchGod: voice.t(`terms.tenGod.${flow.branchTenGod}`),
    favours: [...new Set(verdicts.map(({ pro }) => pro))].join(words.grammar.clause),
    tone: say(words.year[toneOf(subject, flow)]),
    theme: words.god[flow.tenGod][isMinor(subject, `${year}-12-31`) ? 'childTheme' : 'theme'],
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
  return citeRelation(voice, relation, (label, branch) =>
    label === 'flow' ? voice.words.cite.flow : placeName(voice.t, label, branch),
  );
}

function eventsOf(subject: Subject, year: number): Passage[] {
  const { voice, chart } = subject;
  const words = voice.words.year;
  const met = NEAREST_FIRST.map((palace) => ({
    palace,
    relation: relationWith(subject, year, palace),
  }));
  const events = TOLD.flatMap((kind) =>
    met.flatMap(({ palace, relation }) => {
      if (relation?.kind !== kind) return [];
      const cited = citeYearRelation(subject, relation);
      return say(words[MOODS[kind]], { cited, area: words.area[palace] });
    }),
  ).slice(0, 1);
  const isOwnYear = annualFlow(chart, year).branch === chart.pillars[0].branch;
  return isOwnYear ? [...events, say(words.ownYear)] : events;
}

export function yearFinding(subject: Subject, year: number): Passage {
  const { voice, chart } = subject;
  if (year < birthYear(subject)) return say(voice.words.year.beforeBirth, { year });
  const flow = annualFlow(chart, year);
  const lead = say(voice.words.year.lead, {
    year,
    ganzhi: voice.ganzhi(flow),
    flow: describeFlow(subject, flow, year),
  });
  if (isMinor(subject, `${year}-12-31`)) return lead;
  const tip = say(['', voice.words.god[flow.tenGod].tip]);
  return voice.sentences([lead, tip, ...eventsOf(subject, year)]);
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

/** Says when years begin, and whether one of these is still waiting for 立春. */
export function turnNote(subject: Subject, years: number[]): Passage {
  const { voice, chart, today } = subject;
  const { year } = dateParts(today);
  if (flowYearOf(today) === year || !years.includes(year)) return say(voice.words.year.turns);
  const ganzhi = voice.ganzhi(annualFlow(chart, year - 1));
  return say(voice.words.year.notTurned, { year, ganzhi });
}

export function trend(subject: Subject): Passage[] {
  const { voice, chart, today } = subject;
  const years = comingYears(subject);
  const present = luckPeriodOn(chart, today);
  const next = present && luckPeriodOn(chart, `${Math.max(...years)}-12-31`);
  const luck = [luckFinding(subject, today)];
  if (next && next !== present) {
    const theme = describeFlow(subject, next, next.startYear);
    const slots = { year: next.startYear, ganzhi: voice.ganzhi(next), flow: theme };
    luck.push(say(voice.words.luck.next, slots));
  }
  const turn = turnNote(subject, years);
  return [voice.sentences(luck), ...years.map((year) => yearFinding(subject, year)), turn];
}
