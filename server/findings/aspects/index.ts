import type { Aspect } from '@/types/contract';

import { caveats, type Subject } from '../subject';
import type { Sentence } from '../voice';
import type { Card } from './card';
import { family, marriage, relationships, romance } from './people';
import { health, overview, personality } from './self';
import { trend } from './trend';
import { career, study, wealth } from './work';

export const CARDS: Record<Aspect, (subject: Subject) => Card> = {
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

/** What is in doubt about the birth is said before anything else. */
export function aspectSentences(subject: Subject, aspect: Aspect): Sentence[] {
  const { verdict, grounds, step } = CARDS[aspect](subject);
  return [...(aspect === 'overview' ? caveats(subject) : []), verdict, ...grounds, step];
}
