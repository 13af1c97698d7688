import { Refusal } from '../../refusal';

/** Runs all of one request's calls, or refuses them all at once as `busy`. */
type Queue = <T>(calls: (() => Promise<T>)[], signal: AbortSignal) => Promise<T[]>;

/** Model servers queue without bound, so this lets `streams` calls run and `places` more wait. */
export function createQueue(streams: number, places: number): Queue {
  let running = 0;
  const waiting = new Set<() => void>();

  function turn(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = (): void => {
        waiting.delete(start);
        running++;
        resolve();
      };
      if (running < streams) return start();
      waiting.add(start);
      signal.addEventListener('abort', () => waiting.delete(start) && reject(signal.reason));
    });
  }

  async function inTurn<T>(call: () => Promise<T>, signal: AbortSignal): Promise<T> {
    await turn(signal);
    try {
      return await call();
    } finally {
      running--;
      const [next] = waiting;
      next?.();
    }
  }

  return async (calls, signal) => {
    signal.throwIfAborted();
    const load = running + waiting.size;
    // An idle queue takes any request, however small its limits are set.
    if (load > 0 && load + calls.length > streams + places) throw new Refusal('busy');
    return Promise.all(calls.map((call) => inTurn(call, signal)));
  };
}
