import { readdirSync } from 'node:fs';

import { cleanUp, emptyDatabase } from '@test/backend';
import { referencePath, referenceRows } from '@test/reference';

import { isDayOff } from '@/engine';

import { readSettings } from '../settings';
import { openDatabase } from '../storage/database';
import { importFile } from './importFile';
import { servedHolidays } from './served';

test.each(readdirSync(referencePath('taiwan-originals')))('%s loads day for day', async (name) => {
  const file = `taiwan-originals/${name}`;
  const encoding = name.includes('revised') ? 'big5' : 'utf-8';
  const db = await openDatabase(readSettings(await emptyDatabase()));
  cleanUp(() => db.destroy());

  await importFile(db, referencePath(file), encoding, Date.parse('2027-01-01'));
  const rows = await servedHolidays(db, 'TW', Number(name.slice(0, 4)));
  expect(rows[0].revised).toBe('2027-01-01');
  for (const official of referenceRows(file, encoding)) {
    const ours = rows.filter(({ date }) => date.replaceAll('-', '') === official.西元日期);
    const isWorked = ours.some(({ kind }) => kind === 'makeupWork');
    const isOff = ours.some(isDayOff) || ('六日'.includes(official.星期) && !isWorked);
    expect({ ...official, 是否放假: isOff ? '2' : '0' }).toEqual(official);
  }
});
