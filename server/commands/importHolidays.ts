import { parseArgs } from 'node:util';

import { importFile } from '../holidays/importFile';
import { readSettings } from '../settings';
import { openDatabase } from '../storage/database';
import { run } from './run';

const USAGE = `Give one file: FILE [--encoding big5]
Through npm, options follow two dashes: npm run holidays:import -- FILE --encoding big5`;

run(async () => {
  const { values, positionals } = parseArgs({
    options: { encoding: { type: 'string', default: 'utf-8' } },
    allowPositionals: true,
  });
  const [file, ...others] = positionals;
  if (!file || others.length > 0) throw new Error(USAGE);

  const db = await openDatabase(readSettings(process.env));
  try {
    console.log(await importFile(db, file, values.encoding, Date.now()));
  } catch (error) {
    throw new Error(`${(error as Error).message}\nNothing was changed.`);
  } finally {
    await db.destroy();
  }
});
