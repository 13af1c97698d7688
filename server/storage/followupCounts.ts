import { limits } from '@/config';
import { fromDayNumber } from '@/engine';
import type { Target } from '@/types/contract';

import { backendDay } from '../clock';
import type { Database } from './database';

/**
 * Takes one of the target's follow-ups for this UTC+8 day, in one statement, so that replicas
 * cannot overspend. Resolves to a function that gives it back, or to null when none is left.
 */
export async function takeFollowup(
  db: Database,
  target: Target,
  now: number,
): Promise<(() => Promise<unknown>) | null> {
  const today = backendDay(now);
  // Yesterday's counts stay, since another replica's clock may not have passed midnight yet.
  await db
    .deleteFrom('followup_counts')
    .where('day', '<', fromDayNumber(today - 1))
    .execute();

  const key = { day: fromDayNumber(today), target_kind: target.kind, target_id: target.id };
  const taken = await db
    .insertInto('followup_counts')
    .values({ ...key, used: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'target_kind', 'target_id'])
        .doUpdateSet({ used: (eb) => eb('followup_counts.used', '+', 1) })
        .where('followup_counts.used', '<', limits.followupsADay),
    )
    .returning('used')
    .executeTakeFirst();
  if (!taken) return null;

  return () =>
    db
      .updateTable('followup_counts')
      .set({ used: (eb) => eb('used', '-', 1) })
      .where((eb) => eb.and(key))
      .execute();
}
