import { post } from '@test/requests';
import { FIXED, startStandIn } from '@test/standIn';

import {
  followupReplySchema,
  holidaysReplySchema,
  pairingReplySchema,
  readingReplySchema,
} from '.';

let standIn;
beforeEach(async () => {
  standIn = await startStandIn();
});
afterEach(() => standIn.close());

test.each([
  ['/readings', readingReplySchema],
  ['/pairings', pairingReplySchema],
  ['/followups', followupReplySchema],
])("the stand-in's %s fits the contract unless it is malformed", async (route, schema) => {
  const fits = async () => schema.safeParse((await post(standIn.url + route, {})).body).success;
  standIn.set(route, { malform: true, times: 1 });
  expect([await fits(), await fits()]).toEqual([false, true]);
  expect(standIn.count(route)).toBe(2);
});

test("the stand-in's holidays fit the contract", async () => {
  const response = await fetch(`${standIn.url}/holidays?region=TW&year=2024`);
  expect(holidaysReplySchema.parse(await response.json())).toHaveLength(1);
});

test('the stand-in can refuse, drop and delay', async () => {
  const ask = () => post(`${standIn.url}/readings`, {}, {}, AbortSignal.timeout(1000));
  standIn.set('/readings', { refuse: 'busy' });
  expect(await ask()).toEqual({ status: 503, body: { code: 'busy' } });
  standIn.set('/readings', { drop: true });
  await expect(ask()).rejects.toThrow('fetch failed');
  standIn.set('/readings', { delayMs: 60_000 });
  await expect(ask()).rejects.toThrow('timeout');
});

test('a reading with an aspect twice, or with blank text, is malformed', () => {
  const [first, second, ...rest] = FIXED['/readings'].aspects;
  const fits = (...aspects) => readingReplySchema.safeParse({ aspects, writer: 'rules' }).success;
  expect(fits(first, second, ...rest)).toBe(true);
  expect(fits(first, first, ...rest)).toBe(false);
  expect(fits(first, { ...second, plain: ' ' }, ...rest)).toBe(false);
});
