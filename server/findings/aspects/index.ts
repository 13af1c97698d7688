import type { Aspect, Passage } from '@/types/contract';

import { isMinor, stageOf, type Subject } from '../subject';
import { say } from '../voice';
import { trend } from '../years';
import { family, marriage, relationships, romance } from './people';
import { health, overview, personality } from './self';
import { career, study, wealth } from './work';

/** Each aspect's findings, the main one first. */
export const FINDERS: Record<Aspect, (subject: Subject) => Passage[]> = {
  overview,
  personality,
  career,
  wealth,
  romance,
  marriage,
  health,
  family,
  study,
  relationships,
  trend,
};

const GROWN_UP: readonly Aspect[] = ['career', 'wealth', 'romance', 'marriage'];
const LOOKED_BACK_ON: readonly Aspect[] = ['career', 'romance'];

/** Says how to take an aspect that lies ahead of a child or behind an old person. */
export function ageNote(subject: Subject, aspect: Aspect): Passage[] {
  const { caveat, topic } = subject.voice.words;
  const slots = { topic: topic[aspect] };
  if (isMinor(subject) && GROWN_UP.includes(aspect)) return [say(caveat.child, slots)];
  const isPast = stageOf(subject) === 'elder' && LOOKED_BACK_ON.includes(aspect);
  return isPast ? [say(caveat.elder, slots)] : [];
}

export function aspectFindings(subject: Subject, aspect: Aspect): Passage[] {
  return [...ageNote(subject, aspect), ...FINDERS[aspect](subject)];
}
