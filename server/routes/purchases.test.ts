import { DATABASES, emptyDatabase, fixedWriter, refusal, testBackend } from '@test/backend';
import { followupRequest, newTarget, receipt } from '@test/requests';

const withoutProof = ({ proof, ...purchase }) => JSON.parse(JSON.stringify(purchase));

describe.each(DATABASES)('on %s', (kind) => {
  let backend, now;
  const ask = async (target) => (await backend.post('/followups', followupRequest(target))).status;
  const pass = (target, purchasedAt = '2027-01-01T00:00:00.000Z') =>
    receipt(target, { purchasedAt });

  beforeEach(async () => {
    now = Date.parse('2027-01-01T00:00:05Z');
    backend = await testBackend(await emptyDatabase(kind), { writer: fixedWriter, now: () => now });
  });

  async function expectExpiry(target, expiry) {
    now = Date.parse(expiry) - 1;
    expect(await ask(target)).toBe(200);
    now += 1;
    expect(await ask(target)).toBe(402);
  }

  test('a receipt sent many times, at once or later, counts once', async () => {
    const bought = pass(newTarget());
    const replies = await Promise.all([1, 2, 3, 4].map(() => backend.post('/receipts', bought)));
    now = Date.parse('2027-01-20T00:00:00Z');
    const redated = { ...bought, purchasedAt: '2027-01-20T00:00:00.000Z' };
    replies.push(await backend.post('/receipts', redated));

    expect(replies).toEqual(Array(5).fill({ status: 200, body: withoutProof(bought) }));
    await expectExpiry(bought.target, '2027-01-31T00:00:00Z');
  });

  test('a second pass adds 30 days', async () => {
    const target = newTarget('pairing');
    await backend.post('/receipts', pass(target));
    await backend.post('/receipts', pass(target));
    await expectExpiry(target, '2027-03-02T00:00:00Z');
  });

  test('a pass dated in the future runs from its arrival, and keeps its date for the device', async () => {
    const bought = pass(newTarget(), '2030-01-01T00:00:00.000Z');
    expect((await backend.post('/receipts', bought)).body).toMatchObject({
      purchasedAt: bought.purchasedAt,
      startsAt: '2027-01-01T00:00:05.000Z',
    });
    expect(await ask(bought.target)).toBe(200);
    await expectExpiry(bought.target, '2027-01-31T00:00:05Z');
  });

  test('a pass never moves to another target or product', async () => {
    const bought = pass(newTarget());
    await backend.post('/receipts', bought);

    for (const target of [newTarget(), { ...bought.target, kind: 'pairing' }]) {
      const moved = { ...bought, target };
      expect(await backend.post('/receipts', moved)).toEqual(refusal(409, 'receiptUsed'));
      const restored = await backend.post('/restore', { receipts: [moved] });
      expect(restored.body.purchases).toEqual([withoutProof(bought)]);
      expect(await ask(target)).toBe(402);
    }
    const swapped = { ...bought, productId: 'removeAds', target: undefined };
    expect(await backend.post('/receipts', swapped)).toEqual(refusal(409, 'receiptUsed'));
  });

  test('restore from a new device finds targets, records what is new and lists what is bad', async () => {
    const [known, ads, forged] = [pass(newTarget()), receipt(), receipt(undefined, { proof: 'x' })];
    await backend.post('/receipts', known);

    const receipts = [{ ...known, target: undefined }, ads, ads, forged];
    expect((await backend.post('/restore', { receipts })).body).toEqual({
      purchases: [known, ads].map(withoutProof),
      refused: [{ transactionId: forged.transactionId, code: 'receiptRefused' }],
    });
  });

  test('restore with nothing bought finds nothing', async () => {
    const { body } = await backend.post('/restore', { receipts: [] });
    expect(body).toEqual({ purchases: [], refused: [] });
  });

  test('a transaction id stays text', async () => {
    const bought = receipt(undefined, { transactionId: `');DROP/**/TABLE/**/purchases;--` });
    expect((await backend.post('/receipts', bought)).body).toEqual(withoutProof(bought));
  });

  test('a new pass needs a target, and ad removal takes none', async () => {
    for (const bad of [
      receipt(undefined, { productId: 'pass30' }),
      receipt(newTarget(), { productId: 'removeAds' }),
    ]) {
      expect(await backend.post('/receipts', bad)).toEqual(refusal(422, 'receiptRefused'));
    }
  });
});

test('without DEMO, canned receipts are refused and give no pass', async () => {
  const backend = await testBackend({ DEMO: '' }, { writer: fixedWriter });
  const bought = receipt(newTarget());

  expect(await backend.post('/receipts', bought)).toEqual(refusal(422, 'receiptRefused'));
  expect((await backend.post('/restore', { receipts: [bought] })).body.purchases).toEqual([]);
  expect(await backend.post('/followups', followupRequest(bought.target))).toEqual(
    refusal(402, 'noPass'),
  );
});

test.each(DATABASES)(
  'on %s, only canned sales are listed, and they end with DEMO',
  async (kind) => {
    const database = await emptyDatabase(kind);
    const parts = { writer: fixedWriter, verifier: { verify: async (sent) => withoutProof(sent) } };
    const [ads, canned, real] = [
      receipt(),
      receipt(newTarget()),
      receipt(newTarget(), { proof: 'signed' }),
    ];
    const demo = await testBackend(database, parts);
    await demo.post('/restore', { receipts: [ads, canned, real] });
    expect((await demo.get('/demo-sales')).body).toEqual([ads, canned].map(withoutProof));

    const backend = await testBackend({ ...database, DEMO: '' }, parts);

    const ask = async (on, { target }) =>
      (await on.post('/followups', followupRequest(target))).status;
    expect([await ask(demo, canned), await ask(backend, canned), await ask(backend, real)]).toEqual(
      [200, 402, 200],
    );
    expect(await backend.get('/demo-sales')).toEqual(refusal(404, 'notFound'));
  },
);
