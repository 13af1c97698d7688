import {
  dayMasterOf,
  type Element,
  elementOf,
  elementsByShare,
  seasonStateOf,
  shareOf,
  structureGod,
  tenGodOf,
} from '@/engine';
import type { Passage } from '@/types/contract';

import { AMPLE_SHARE } from '../roles';
import { starFindings } from '../stars';
import { caveats, citePillars, type Subject } from '../subject';
import { say } from '../voice';

const METHODS = { strong: 'drain', weak: 'support', balanced: 'season' } as const;

function elementSlots({ voice, chart }: Subject, element: Element): Record<string, string> {
  const share = `${shareOf(chart, element)}`;
  return { ...voice.words.element[element], element: voice.element(element), share };
}

export function overview(subject: Subject): Passage[] {
  const { voice, chart, balance } = subject;
  const words = voice.words.overview;
  const stem = dayMasterOf(chart);
  const month = chart.pillars[1].branch;
  const isInSeason = ['旺', '相'].includes(seasonStateOf(elementOf(stem), month));
  const isSurprise = chart.dayMasterStrength === (isInSeason ? 'weak' : 'strong');
  const elements = (list: readonly Element[]): Passage =>
    voice.list(list.map((element) => voice.element(element)));

  const dayMaster = say(words.dayMaster, {
    pillars: citePillars(subject),
    stem: voice.character(stem),
    element: voice.element(elementOf(stem)),
    month: voice.character(month),
    season: isInSeason ? words.inSeason : words.outOfSeason,
    nayin: voice.t(`terms.nayin.${chart.pillars[0].nayin}`),
    image: voice.words.stem[stem].image,
  });
  const strength = say(words[chart.dayMasterStrength], {
    support: say(isSurprise ? words.supportDespite : words.support, { score: chart.score }),
    structure: voice.t(`terms.structure.${chart.structure}`),
  });
  const following = chart.following
    ? [say(words.following, { structure: voice.t(`terms.structure.${chart.following}`) })]
    : [];
  const favour = say(words.favour, {
    method: words.method[structureGod(chart.structure) ? METHODS[balance.strength] : 'follow'],
    favourable: elements(balance.favourable),
    unfavourable: elements(balance.unfavourable),
    ...elementSlots(subject, balance.favourable[0]),
  });
  return [dayMaster, ...caveats(subject), strength, voice.sentences([favour, ...following])];
}

export function personality(subject: Subject): Passage[] {
  const { voice, chart } = subject;
  const { words } = voice;
  const stem = dayMasterOf(chart);
  const month = chart.pillars[1];
  const outer = tenGodOf(stem, month.stem);
  const inner = month.hiddenStems[0]?.tenGod ?? outer;
  const slots = {
    stem: voice.character(month.stem),
    branch: voice.character(month.branch),
    outerGod: voice.t(`terms.tenGod.${outer}`),
    innerGod: voice.t(`terms.tenGod.${inner}`),
    outer: say(words.god[outer].trait),
    inner: say(words.god[inner].trait),
    pitfall: say(words.god[inner].pitfall),
  };
  return [
    say(words.stem[stem].nature),
    say(outer === inner ? words.personality.single : words.personality.layered, slots),
    say(words.personality.pitfall, slots),
    ...starFindings(subject, 'resolve', 'reflection'),
  ];
}

export function health(subject: Subject): Passage[] {
  const words = subject.voice.words.health;
  const { most, least } = elementsByShare(subject.chart);
  return [
    say(
      shareOf(subject.chart, most) < AMPLE_SHARE ? words.even : words.most,
      elementSlots(subject, most),
    ),
    say(words.least, elementSlots(subject, least)),
    say(words.limit),
  ];
}
