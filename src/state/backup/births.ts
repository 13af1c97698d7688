import type { Birth } from '@/engine';
import { changesChart } from '@/rules/profile';
import { birthOf } from '@/types/profile';

import { pairingsTable, profilesTable } from '../tables';
import { isSame, type Records } from './records';

/** By profile id, since two devices may have put a pair in different orders. */
function birthsOf(records: Records, targetId: string): Map<string, Birth> {
  const profile = records(profilesTable).get(targetId);
  if (profile) return new Map([[targetId, birthOf(profile)]]);
  const pairing = records(pairingsTable).get(targetId);
  if (!pairing) return new Map();
  const [a, b] = pairing.profileSnapshot;
  return new Map([
    [pairing.profileAId, a.birth],
    [pairing.profileBId, b.birth],
  ]);
}

/** Whether two sets of records give a profile or a pairing different charts. */
export function birthsDiffer(one: Records, other: Records, targetId: string): boolean {
  const others = birthsOf(other, targetId);
  return [...birthsOf(one, targetId)].some(([id, birth]) => {
    const otherBirth = others.get(id) ?? birth;
    return !isSame(birth, otherBirth) && changesChart(birth, otherBirth);
  });
}
