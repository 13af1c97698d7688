import { allAtOnce, besideLoopers } from '@test/crowd';
import { TOKENS_A_CARD } from '@test/mockModel';
import fc from 'fast-check';

import { readSettings } from '../../settings';
import { createQueue } from './queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const msAt = (tokensASecond) => (1000 * TOKENS_A_CARD) / tokensASecond;
const count = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

function sleep(ms, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Runs the clock until the scene is over. */
async function played(scene) {
  await jest.runAllTimersAsync();
  return scene;
}

function start(callMs, environment = {}) {
  const queue = createQueue(readSettings(environment));
  const model = { running: 0, most: 0, devices: [], ends: [], refusals: [] };
  const opened = performance.now();
  function read(device, { calls = 11, signal = new AbortController().signal, fails } = {}) {
    async function call(stopped) {
      model.most = Math.max(model.most, ++model.running);
      model.devices.push(device);
      await sleep(callMs(), stopped).finally(() => model.running--);
      if (fails) throw Object.assign(new Error(), { code: 'failed' });
      model.ends.push(performance.now() - opened);
    }
    return queue(Array(calls).fill(call), { device, signal }).then(
      () => 'served',
      ({ code, seconds }) => {
        model.refusals.push({ seconds, at: performance.now() - opened });
        return code;
      },
    );
  }
  return { model, read };
}

test('at 30 tokens/s the first card takes under 8 s, and the reading under 22', async () => {
  const { model, read } = start(() => msAt(30));
  expect(await played(read('a'))).toBe('served');
  expect(model.ends[0]).toBeLessThan(8000);
  expect(model.ends[10]).toBeLessThan(22_000);
});

test('at 300 tokens/s ten readings at once are all served, before and after it is measured', async () => {
  const { model, read } = start(() => msAt(300));
  expect(await played(allAtOnce(read, 10))).toEqual(Array(10).fill('served'));
  expect(await played(allAtOnce(read, 10))).toEqual(Array(10).fill('served'));
  expect(model.most).toBe(4);
});

test('a fast model is not judged by the time that it takes to load', async () => {
  let calls = 0;
  const { read } = start(() => (calls++ < 4 ? 8000 : msAt(300)));
  expect(await played(allAtOnce(read, 10))).toEqual(Array(10).fill('served'));
});

test('at 30 tokens/s two of ten fit, and once the speed is known the rest hear so at once', async () => {
  const { model, read } = start(() => msAt(30));
  const expected = ['served', 'served', ...Array(8).fill('busy')];
  expect(await played(allAtOnce(read, 10))).toEqual(expected);
  expect(Math.max(...model.refusals.splice(0).map(({ at }) => at))).toBeLessThan(20_000);

  const again = allAtOnce(read, 10);
  await jest.advanceTimersByTimeAsync(0);
  expect(model.refusals).toHaveLength(8);
  await jest.advanceTimersByTimeAsync(1000 * model.refusals[0].seconds);
  expect(await played(read('one who waited as told'))).toBe('served');
  expect(await again).toEqual(expected);
});

test.each([0, 0.3])(
  'beside two loopers readers are served, when calls vary by %d',
  async (spread) => {
    const factors = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), 101);
    let calls = 0;
    const { read } = start(() => msAt(30) * (1 + (spread * factors[calls++ % 101]) / 100));
    const { readers, loopers } = await played(besideLoopers(read, 20));
    expect(count(readers, 'served')).toBeGreaterThanOrEqual(19);
    expect(count(loopers, 'served')).toBeGreaterThan(2);
    expect([...readers, ...loopers]).not.toContain('modelTimeout');
  },
);

test('the device served least recently goes first, and none takes two turns running', async () => {
  const { model, read } = start(() => 1000, { MODEL_STREAMS: '1' });
  const ask = (devices) => played(Promise.all([...devices].map((d) => read(d, { calls: 1 }))));
  await ask('ab');
  await ask('xbaccd');
  expect(model.devices.join('')).toBe('ab' + 'xcdabc');
});

test('when the model stalls, those who wait are sent away early, and it is tried again', async () => {
  let ms = 500;
  const { model, read } = start(() => ms);
  await played(read('a'));
  ms = 600_000;
  expect(await played(allAtOnce(read, 3))).toEqual(['modelTimeout', 'busy', 'busy']);
  expect(model.refusals[1].at).toBeLessThan(12_000);

  ms = 50_000;
  for (let i = 0; i < 5; i++) await played(read('a', { calls: 1 }));
  ms = 500;
  expect(await played(read('a'))).toBe('served');
});

test('MODEL_QUEUE bounds the requests that wait', async () => {
  const { read } = start(() => 10, { MODEL_QUEUE: '1' });
  expect(await played(allAtOnce(read, 3))).toEqual(['served', 'served', 'busy']);
});

test('whatever happens, no more than its streams run, and every place comes back', async () => {
  const request = fc.record({
    device: fc.constantFrom('a', 'b', 'c'),
    calls: fc.integer({ min: 1, max: 4 }),
    after: fc.nat(50),
    fails: fc.boolean(),
    hangsUpAfter: fc.option(fc.nat(30)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(request), async (requests) => {
      const { model, read } = start(() => 10, { MODEL_STREAMS: '3', MODEL_QUEUE: '1' });
      async function send({ device, after, hangsUpAfter, ...rest }) {
        await sleep(after);
        const hangUp = new AbortController();
        if (hangsUpAfter !== null) setTimeout(() => hangUp.abort(), hangsUpAfter);
        return read(device, { ...rest, signal: hangUp.signal });
      }
      await played(Promise.all(requests.map(send)));

      expect(await played(allAtOnce(read, 3))).toEqual(['served', 'served', 'busy']);
      expect(model.most).toBe(3);
    }),
    { numRuns: 40 },
  );
});
