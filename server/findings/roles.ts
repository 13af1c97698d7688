import {
  elementInRole,
  elementOf,
  labelledPillars,
  type PillarName,
  type Role,
  shareOf,
  type Stem,
  type TenGod,
} from '@/engine';
import type { Passage } from '@/types/contract';

import type { Subject } from './subject';
import { type Phrase, say } from './voice';

/** An even split gives each element 20 per cent. */
export const AMPLE_SHARE = 28;
const FAINT_SHARE = 10;
const MOST_CITED = 2;

type Level = 'ample' | 'present' | 'faint';

interface Placement {
  readonly stem: Stem;
  readonly tenGod: TenGod;
  readonly pillar: PillarName;
  readonly isVisible: boolean;
}

/** Where a role's ten gods stand, the visible ones first. The day master is none of them. */
export function placementsOf({ chart }: Subject, role: Role): Placement[] {
  const pillars = labelledPillars(chart);
  const visible = pillars.flatMap(({ stem, tenGod, label }) =>
    tenGod === '日主' ? [] : { stem, tenGod, pillar: label, isVisible: true },
  );
  const hidden = pillars.flatMap(({ hiddenStems, label }) =>
    hiddenStems.map((stem) => ({ ...stem, pillar: label, isVisible: false })),
  );
  const element = elementInRole(chart, role);
  return [...visible, ...hidden].filter(({ stem }) => elementOf(stem) === element);
}

export function levelOf(subject: Subject, role: Role): Level {
  const share = shareOf(subject.chart, elementInRole(subject.chart, role));
  const placements = placementsOf(subject, role);
  if (share >= AMPLE_SHARE) return 'ample';
  const isVisible = placements.some((placement) => placement.isVisible);
  return isVisible || (share >= FAINT_SHARE && placements.length > 0) ? 'present' : 'faint';
}

/** A role's element and share, and where its ten gods stand. */
export function citeRole(subject: Subject, role: Role): Passage {
  const { voice, chart } = subject;
  const words = voice.words.cite;
  const element = elementInRole(chart, role);
  const placements = placementsOf(subject, role);
  const firsts = placements.filter(
    (placement) => placements.find(({ stem }) => stem === placement.stem) === placement,
  );
  const places = firsts.slice(0, MOST_CITED).map(({ stem, tenGod, isVisible }) => {
    const alike = placements.filter((one) => one.stem === stem && one.isVisible === isVisible);
    return say(isVisible ? words.visible : words.hidden, {
      stem: voice.character(stem),
      god: voice.t(`terms.tenGod.${tenGod}`),
      pillars: voice.pillars(alike.map(({ pillar }) => pillar)),
    });
  });
  const absent = role === 'peer' ? words.loneMaster : words.absentRole;
  return say(places.length > 0 ? words.role : absent, {
    role: voice.words.role[role],
    element: voice.element(element),
    share: shareOf(chart, element),
    places: places.map(({ pro }) => pro).join(voice.words.grammar.clause),
  });
}

/** Cites a role, and says what that much of it means. */
export function roleFinding(
  subject: Subject,
  role: Role,
  meanings: Record<Level, Phrase>,
): Passage {
  return say(meanings[levelOf(subject, role)], { cited: citeRole(subject, role) });
}
