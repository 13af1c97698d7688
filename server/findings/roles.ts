import { type Role, type RoleLevel, roleStanding } from '@/engine';
import type { Passage } from '@/types/contract';
import type { Ground } from '@/types/ground';

import type { Subject } from './subject';
import { type Phrase, say, type Sentence } from './voice';

const MOST_CITED = 2;

/** A role's element and share, and where its ten gods stand. */
export function citeRole({ voice, chart }: Subject, role: Role): Passage {
  const words = voice.words.cite;
  const { element, share, placements } = roleStanding(chart, role);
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
    share,
    places: voice.clauses(places),
  });
}

function roleGround({ chart }: Subject, role: Role): Ground {
  const { element, placements } = roleStanding(chart, role);
  if (!placements[0]) return { kind: 'element', element };
  const { pillar, stem, isVisible } = placements[0];
  return isVisible ? { kind: 'tenGod', pillar } : { kind: 'hiddenStem', pillar, stem };
}

/** Cites a role, and says what that much of it means. */
export function roleFinding(
  subject: Subject,
  role: Role,
  meanings: Record<RoleLevel, Phrase>,
): Sentence & { level: RoleLevel } {
  const { level } = roleStanding(subject.chart, role);
  return {
    ...say(meanings[level], { cited: citeRole(subject, role) }),
    level,
    lean: level === 'faint' ? -1 : 1,
    grounds: [roleGround(subject, role)],
  };
}
