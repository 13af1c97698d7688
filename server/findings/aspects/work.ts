import { type Structure, TEN_GODS, type TenGod } from '@/engine';
import type { Passage } from '@/types/contract';

import { citeRole, levelOf, placementsOf, roleFinding } from '../roles';
import { starFindings } from '../stars';
import type { Subject } from '../subject';
import { comingTiming } from '../timing';
import { say } from '../voice';

const PEER_STRUCTURES: Partial<Record<Structure, TenGod>> = {
  建祿格: '比肩',
  月刃格: '劫財',
  月劫格: '劫財',
};

export function career(subject: Subject): Passage[] {
  const { voice, chart, balance } = subject;
  const { words } = voice;
  const god =
    PEER_STRUCTURES[chart.structure] ?? TEN_GODS.find((name) => chart.structure.startsWith(name));
  const [element] = balance.favourable;
  return [
    say(words.career.structure, {
      structure: voice.t(`terms.structure.${chart.structure}`),
      work: say(god ? words.god[god].work : words.career.special),
    }),
    roleFinding(subject, 'officer', words.career.officer),
    say(words.career.fields, { ...words.element[element], element: voice.element(element) }),
    ...starFindings(subject, 'command', 'travel'),
    ...comingTiming(subject, 'career'),
  ];
}

export function wealth(subject: Subject): Passage[] {
  const words = subject.voice.words.wealth;
  const level = levelOf(subject, 'wealth');
  const isBurden = level === 'ample' && subject.chart.dayMasterStrength === 'weak';
  const gods = new Set(placementsOf(subject, 'wealth').map(({ tenGod }) => tenGod));
  const style = gods.size > 1 ? words.both : gods.has('正財') ? words.direct : words.indirect;
  const isContested =
    subject.chart.dayMasterStrength === 'strong' && levelOf(subject, 'peer') === 'ample';
  const source = levelOf(subject, 'output') === 'faint' ? words.unfed : words.fed;
  return [
    say(isBurden ? words.burden : words.level[level], { cited: citeRole(subject, 'wealth') }),
    ...(level === 'faint' ? [] : [say(style)]),
    say(isContested ? words.contested : source),
    ...starFindings(subject, 'provision'),
    ...comingTiming(subject, 'wealth'),
  ];
}

export function study(subject: Subject): Passage[] {
  const words = subject.voice.words.study;
  return [
    roleFinding(subject, 'resource', words.resource),
    roleFinding(subject, 'output', words.output),
    ...starFindings(subject, 'letters', 'inquiry'),
    ...comingTiming(subject, 'study'),
  ];
}
