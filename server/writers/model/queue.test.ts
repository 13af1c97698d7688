import { setImmediate as tick } from 'node:timers/promises';

import fc from 'fast-check';

import { createQueue } from './queue';

const request = fc.record({
  calls: fc.integer({ min: 1, max: 4 }),
  ticks: fc.nat(4),
  end: fc.constantFrom('done', 'failed', 'abandoned'),
});

test('whatever happens, no more than its streams run, and every place comes back', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(request), async (requests) => {
      const queue = createQueue(3, 5);
      let [running, most] = [0, 0];
      function send({ calls, ticks, end }) {
        const stop = new AbortController();
        const call = async () => {
          most = Math.max(most, ++running);
          for (let i = 0; i < ticks; i++) await tick();
          running--;
          if (end === 'failed') throw new Error(end);
        };
        const outcome = queue(Array(calls).fill(call), stop.signal).then(
          () => 'done',
          (error) => error.code,
        );
        if (end === 'abandoned') stop.abort();
        return outcome.finally(() => stop.abort());
      }

      const sent = [];
      for (const each of requests) {
        sent.push(send(each));
        await tick();
      }
      await Promise.all(sent);
      while (running > 0) await tick();

      const after = [4, 4, 1].map((calls) => send({ calls, ticks: 1, end: 'done' }));
      expect(await Promise.all(after)).toEqual(['done', 'done', 'busy']);
      expect(most).toBe(3);
    }),
  );
});
