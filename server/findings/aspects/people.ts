import {
  animalOf,
  BRANCHES,
  dayMasterOf,
  elementOf,
  favourOf,
  findRelations,
  HIDDEN_STEMS,
  roleOf,
  tenGodOf,
} from '@/engine';
import type { Passage } from '@/types/contract';

import { palaceFinding } from '../relations';
import { citeRole, levelOf, roleFinding } from '../roles';
import { starFindings } from '../stars';
import { isMinor, spouseRole, type Subject } from '../subject';
import { comingTiming } from '../timing';
import { say } from '../voice';

export function romance(subject: Subject): Passage[] {
  const { voice, chart, gender } = subject;
  const words = voice.words.romance;
  const element = elementOf(dayMasterOf(chart));
  const role = spouseRole(subject);
  return [
    say(words.spouse[levelOf(subject, role)], {
      rule: words.rule[gender],
      cited: citeRole(subject, role),
    }),
    say(words.style[element]),
    ...(isMinor(subject) ? [] : starFindings(subject, 'charm', 'joy')),
    ...comingTiming(subject, 'romance'),
  ];
}

export function marriage(subject: Subject): Passage[] {
  const { voice, chart, balance } = subject;
  const words = voice.words.marriage;
  const { stem, branch } = chart.pillars[2];
  const god = tenGodOf(stem, HIDDEN_STEMS[branch][0]);
  const element = elementOf(branch);
  const isAtHome = roleOf(chart, element) === spouseRole(subject);
  const palace = say(words.palace, {
    branch: voice.character(branch),
    god: voice.t(`terms.tenGod.${god}`),
    trait: say(voice.words.god[god].trait),
  });
  return [
    voice.sentences([palace, ...(isAtHome ? [say(words.atHome)] : [])]),
    say(words[favourOf(balance, element)], { element: voice.element(element) }),
    palaceFinding(subject, ['day'], words.relations),
    ...(isMinor(subject) ? [] : starFindings(subject, 'solitude', 'crossedWires')),
  ];
}

function children({ voice, chart }: Subject): Passage {
  const words = voice.words.family;
  const hour = chart.pillars[3];
  if (!hour) return say(words.unknownHour);
  const god = tenGodOf(dayMasterOf(chart), hour.stem);
  return say(words.children, {
    ganzhi: voice.ganzhi(hour),
    god: voice.t(`terms.tenGod.${god}`),
    manner: say(words.manner[roleOf(chart, elementOf(hour.stem))]),
  });
}

export function family(subject: Subject): Passage[] {
  const words = subject.voice.words.family;
  return [
    roleFinding(subject, 'resource', words.resource),
    palaceFinding(subject, ['year', 'month'], words.relations),
    ...(isMinor(subject) ? [] : [children(subject)]),
  ];
}

function zodiacAlly({ voice, chart }: Subject): Passage[] {
  const year = { ...chart.pillars[0], label: 'own' };
  return BRANCHES.filter((branch) =>
    findRelations([year, { ...year, branch, label: 'other' }]).some(({ kind }) => kind === '六合'),
  ).map((branch) =>
    say(voice.words.relationships.ally, {
      own: voice.character(year.branch),
      other: voice.character(branch),
      animal: voice.t(`cycle.animal.${animalOf(branch)}`),
    }),
  );
}

export function relationships(subject: Subject): Passage[] {
  return [
    roleFinding(subject, 'peer', subject.voice.words.relationships.peer),
    ...starFindings(subject, 'patron', 'kindness'),
    ...zodiacAlly(subject),
    ...comingTiming(subject, 'relationships'),
  ];
}
