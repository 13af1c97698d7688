import { parseArgs } from 'node:util';

import { z } from 'zod';

import { FIRST_DATE } from '@/engine';

import { readSettings } from '../settings';
import { openDatabase } from '../storage/database';
import { countReports } from '../storage/reports';
import { run } from './run';

run(async () => {
  const { since } = parseArgs({
    options: { since: { type: 'string', default: FIRST_DATE } },
  }).values;
  if (!z.iso.date().safeParse(since).success) {
    throw new Error('--since must be a date, such as 2027-01-31.');
  }

  const db = await openDatabase(readSettings(process.env));
  const rows = await countReports(db, since).finally(() => db.destroy());
  if (rows.length > 0) console.table(rows);
  console.log(`Reports: ${rows.reduce((sum, { count }) => sum + count, 0)}`);
});
