import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  DATABASES,
  emptyDatabase,
  fixedWriter,
  onPostgres,
  scratchFolder,
  testBackend,
} from '@test/backend';
import { followupRequest, receipt } from '@test/requests';
import Sqlite from 'better-sqlite3';

const PROFILE = { kind: 'profile', id: '11111111-1111-4111-8111-111111111111' };
const PAIRING = { kind: 'pairing', id: '22222222-2222-4222-8222-222222222222' };
const purchasedAt = '2027-01-06T07:00:00.000Z';

test.each(DATABASES)('the data of release 1.0.0 opens whole on %s', async (kind) => {
  const dump = readFileSync(join(__dirname, 'fixtures/release-1.0.0.sql'), 'utf8');
  const database = await emptyDatabase(kind);
  if (kind === 'SQLite') new Sqlite(join(database.DATA_DIR, 'backend.sqlite')).exec(dump).close();
  else await onPostgres(dump, database.DATABASE_URL);
  let now = Date.parse(purchasedAt);
  const backend = await testBackend(database, { writer: fixedWriter, now: () => now });
  const ask = async (target) => (await backend.post('/followups', followupRequest(target))).status;

  const purchases = [
    { transactionId: 'first-pass', productId: 'pass30', purchasedAt, target: PROFILE },
    { transactionId: 'second-pass', productId: 'pass30', purchasedAt, target: PROFILE },
    { transactionId: 'pairing-pass', productId: 'pass30', purchasedAt, target: PAIRING },
    { transactionId: 'no-ads', productId: 'removeAds', purchasedAt },
  ];
  const receipts = purchases.map(({ transactionId }) => receipt(undefined, { transactionId }));
  expect((await backend.post('/restore', { receipts })).body.purchases).toEqual(purchases);

  // The profile had asked 29 follow-ups that day.
  expect([await ask(PROFILE), await ask(PROFILE), await ask(PAIRING)]).toEqual([200, 429, 200]);
  now = Date.parse('2027-02-20T00:00:00Z');
  expect([await ask(PROFILE), await ask(PAIRING)]).toEqual([200, 402]);

  // With no real store connected, they can only have been canned.
  const withoutDemo = await testBackend(
    { ...database, DEMO: '' },
    { writer: fixedWriter, now: () => now },
  );
  expect((await withoutDemo.post('/followups', followupRequest(PROFILE))).status).toBe(402);

  expect((await backend.get('/holidays?region=TW&year=2028')).body).toContainEqual(
    expect.objectContaining({ date: '2028-10-14', kind: 'makeupWork', revised: '2027-01-06' }),
  );
});

test('a damaged database stops the start, and is left as it was', async () => {
  const DATA_DIR = scratchFolder();
  const [file, contents] = [join(DATA_DIR, 'backend.sqlite'), 'not a database '.repeat(100)];
  writeFileSync(file, contents);
  await expect(testBackend({ DATA_DIR })).rejects.toThrow(
    `Cannot open the database in ${DATA_DIR}`,
  );
  expect(readFileSync(file, 'utf8')).toBe(contents);
});
