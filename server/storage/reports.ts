import { fromDayNumber, type IsoDate } from '@/engine';
import type { Report } from '@/types/contract';

import { backendDay } from '../clock';
import type { Database } from './database';

/** Adds one to the day's count, so that nothing tells one report, or its sender, from another. */
export async function recordReport(db: Database, report: Report, now: number): Promise<void> {
  await db
    .insertInto('report_counts')
    .values({ ...report, day: fromDayNumber(backendDay(now)), reports: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'writer', 'aspect', 'reason'])
        .doUpdateSet({ reports: (eb) => eb('report_counts.reports', '+', 1) }),
    )
    .execute();
}

/** The reports from a UTC+8 day on, the commonest kind first. */
export async function countReports(
  db: Database,
  since: IsoDate,
): Promise<(Report & { count: number })[]> {
  const rows = await db
    .selectFrom('report_counts')
    .select(['writer', 'aspect', 'reason', (eb) => eb.fn.sum('reports').as('count')])
    .where('day', '>=', since)
    .groupBy(['writer', 'aspect', 'reason'])
    .orderBy('count', 'desc')
    .execute();
  // PostgreSQL gives a sum as text.
  return rows.map((row) => ({ ...row, count: Number(row.count) }));
}
