import { randomUUID } from 'node:crypto';

import { toLunar } from '@/engine';
import type { Profile } from '@/types/profile';

/** A stored profile: a man born in Taiwan on 1990-02-03 at 10:00, unless `changed` says otherwise. */
export function exampleProfile(changed: Partial<Profile> = {}): Profile {
  const birthSolar = changed.birthSolar ?? '1990-02-03';
  return {
    id: randomUUID(),
    name: '示例',
    gender: 'M',
    inputCalendar: 'solar',
    birthSolar,
    ...toLunar(birthSolar),
    birthHour: 10,
    birthMinute: 0,
    byDoubleHour: false,
    placeId: 'taiwan',
    trueSolarTime: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...changed,
  };
}
