import { once } from 'node:events';

import {
  captureLog,
  DATABASES,
  emptyDatabase,
  fixedWriter,
  refusal,
  testBackend,
  until,
} from '@test/backend';
import { followupRequest, goodBodies, newTarget, receipt } from '@test/requests';

import { Refusal } from '../refusal';

const LAST_MOMENT = Date.parse('2027-01-06T23:59:59.999+08:00');

async function buyPass(backend, kind) {
  const target = newTarget(kind);
  await backend.post('/receipts', receipt(target, { purchasedAt: '2027-01-06T00:00:00Z' }));
  return followupRequest(target);
}

/** How many of `count` follow-ups, sent all at once and spread over the backends, are answered. */
async function answered(backends, request, count) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, i) =>
      backends[i % backends.length].post('/followups', request),
    ),
  );
  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused).toEqual(refused.map(() => refusal(429, 'dailyLimit')));
  return count - refused.length;
}

describe.each(DATABASES)('on %s', (kind) => {
  test('two replicas together grant exactly 30 follow-ups for each target and UTC+8 day', async () => {
    let now = LAST_MOMENT;
    const database = await emptyDatabase(kind);
    const replicas = await Promise.all(
      [1, 2].map(() => testBackend(database, { writer: fixedWriter, now: () => now })),
    );
    const request = await buyPass(replicas[0]);

    expect(await answered(replicas, request, 50)).toBe(30);
    expect(await answered(replicas, await buyPass(replicas[1], 'pairing'), 31)).toBe(30);
    now += 1;
    expect(await answered(replicas, request, 31)).toBe(30);
  });

  test('a follow-up that fails, is malformed or is abandoned is given back', async () => {
    captureLog();
    const hangUp = new AbortController();
    let isAbandoned = false;
    const followup = jest
      .fn(fixedWriter.followup)
      .mockRejectedValueOnce(new Refusal('modelFailed'))
      .mockResolvedValueOnce({ pro: '', plain: '', writer: 'model' })
      .mockImplementationOnce(async (_, { signal }) => {
        hangUp.abort();
        await once(signal, 'abort');
        isAbandoned = true;
        return fixedWriter.followup();
      });
    const parts = { writer: { followup }, now: () => LAST_MOMENT };
    const backend = await testBackend(await emptyDatabase(kind), parts);
    const request = await buyPass(backend);

    expect(await backend.post('/followups', request)).toEqual(refusal(502, 'modelFailed'));
    expect(await backend.post('/followups', request)).toEqual(refusal(500, 'serverError'));
    await expect(backend.post('/followups', request, {}, hangUp.signal)).rejects.toThrow('abort');
    await until(() => isAbandoned);
    expect(await answered([backend], request, 20)).toBe(20);
    expect(await answered([backend], request, 20)).toBe(10);
  });
});

test('with neither a model nor DEMO, every text is refused', async () => {
  const backend = await testBackend({ DEMO: '0' });
  for (const route of ['/readings', '/pairings', '/followups']) {
    expect(await backend.post(route, goodBodies()[route])).toEqual(refusal(503, 'noWriter'));
  }
});

test('with DEMO and no model, every text is written from rules', async () => {
  const backend = await testBackend();
  const bodies = goodBodies();
  await backend.post('/receipts', bodies['/receipts']);
  for (const route of ['/readings', '/pairings', '/followups']) {
    expect((await backend.post(route, bodies[route])).body.writer).toBe('rules');
  }
});
