import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  cleanUp,
  DATABASES,
  emptyDatabase,
  refusal,
  scratchFolder,
  testBackend,
} from '@test/backend';
import { officeCalendar } from '@test/officeCalendar';

import { readSettings } from '../settings';
import { openDatabase } from '../storage/database';
import { importFile } from './importFile';

describe.each(DATABASES)('on %s', (kind) => {
  let backend, db;
  beforeEach(async () => {
    const database = await emptyDatabase(kind);
    backend = await testBackend(database);
    db = await openDatabase(readSettings(database));
    cleanUp(() => db.destroy());
  });

  function load(contents, { encoding = 'utf-8', at = '2027-06-30T16:00:00Z' } = {}) {
    const file = join(scratchFolder(), 'calendar.csv');
    writeFileSync(file, contents);
    return importFile(db, file, encoding, Date.parse(at));
  }
  const served = async (region = 'TW') =>
    (await backend.get(`/holidays?region=${region}&year=2028`)).body;
  const bridges = async () => (await served()).filter((row) => row.kind === 'bridge');

  test('a running backend serves an imported year, and then its revision', async () => {
    const japan = await served('JP');
    expect(await bridges()).toEqual([]);

    expect(await load(`\uFEFF${officeCalendar()}`)).toContain('2028: 2 holiday, 1 bridge');
    expect(await bridges()).toMatchObject([
      { date: '2028-10-09', region: 'TW', provisional: false, revised: '2027-07-01' },
    ]);
    await load(officeCalendar().replace('2,調整放假', '0,'));
    expect(await bridges()).toEqual([]);
    expect(await served('JP')).toEqual(japan);
  });

  test('a bad, partial or wrongly encoded file changes nothing', async () => {
    await load(officeCalendar());
    const before = await served();
    const big5 = Buffer.from('a6e8a4b8a4e9b4c1', 'hex');

    await expect(load(big5)).rejects.toThrow('--encoding big5');
    await expect(load(big5, { encoding: 'big5' })).rejects.toThrow('no header');
    await expect(load(officeCalendar().replace(/20281231.*/, ''))).rejects.toThrow('missing');
    await expect(load(officeCalendar().replace(/(,[02],).+/g, '$1'))).rejects.toThrow('no holiday');
    await expect(load('x'.repeat(2 ** 21))).rejects.toThrow('too large');
    expect(await served()).toEqual(before);
  });

  test("an import older than the release's own year gives way to it", async () => {
    await load(officeCalendar(), { at: '2020-01-01T00:00:00Z' });
    expect(await bridges()).toEqual([]);
  });
});

test('built-in years are served, with substitute days and make-up workdays', async () => {
  const backend = await testBackend();
  expect((await backend.get('/holidays?region=JP&year=2021')).body).toContainEqual(
    expect.objectContaining({ date: '2021-08-09', region: 'JP', kind: 'substitute' }),
  );
  expect((await backend.get('/holidays?region=TW&year=2024')).body).toContainEqual(
    expect.objectContaining({ date: '2024-02-17', region: 'TW', kind: 'makeupWork' }),
  );
});

test('a bad region or year is refused', async () => {
  const backend = await testBackend();
  const years = ['', '1899', '2101', '2024.5', 'next', '2024&year=2025'];
  for (const query of ['', 'region=US&year=2024', ...years.map((y) => `region=TW&year=${y}`)]) {
    expect(await backend.get(`/holidays?${query}`)).toEqual(refusal(400, 'badRequest'));
  }
});
