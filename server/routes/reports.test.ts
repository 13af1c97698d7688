import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DATABASES, emptyDatabase, refusal, testBackend } from '@test/backend';

const REPORT = { reason: 'wrong', aspect: 'career', writer: 'model' };

async function countReports(database, ...options) {
  const command = ['--import', 'tsx', 'server/commands/countReports.ts', ...options];
  const env = { ...process.env, DATABASE_URL: '', ...database };
  return (await promisify(execFile)(process.execPath, command, { env })).stdout;
}

test.each(DATABASES)('reports are counted for the operator, on %s', async (kind) => {
  let now = Date.parse('2027-01-06T23:59:59+08:00');
  const database = await emptyDatabase(kind);
  const backend = await testBackend(database, { now: () => now });
  const report = (changes) => backend.post('/reports', { ...REPORT, ...changes });

  expect(await report({ aspect: 'answer' })).toEqual({ status: 200, body: { status: 'recorded' } });
  await Promise.all([report(), report()]);
  now += 1000;
  await report();

  expect(await countReports(database)).toMatch(
    /career\W+wrong\W+3 .*answer\W+wrong\W+1 .*Reports: 4/s,
  );
  expect(await countReports(database, '--since', '2027-01-07')).toMatch(/Reports: 1\n$/);
});

test('the command names a bad date', async () => {
  await expect(countReports(await emptyDatabase(), '--since', '2027-02-30')).rejects.toThrow(
    '--since must be a date',
  );
});

test('a report can carry no text', async () => {
  const backend = await testBackend();
  for (const changes of [{ text: '私事' }, { reason: '私事' }, { aspect: '私事' }]) {
    expect(await backend.post('/reports', { ...REPORT, ...changes })).toEqual(
      refusal(400, 'badRequest'),
    );
  }
});
