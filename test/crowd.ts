import { randomUUID } from 'node:crypto';

/** Asks for a reading from a device, and resolves to `served` or the refusal's code. */
type Read = (device: string) => Promise<string>;

const LOOPER_PAUSE_MS = 100;

export function allAtOnce(read: Read, readers: number): Promise<string[]> {
  return Promise.all(Array.from({ length: readers }, () => read(randomUUID())));
}

/** Readers come one after another, while two devices ask in a loop and ignore `Retry-After`. */
export async function besideLoopers(read: Read, count: number) {
  const outcomes = { readers: [] as string[], loopers: [] as string[] };
  async function loop(device: string) {
    while (outcomes.readers.length < count) {
      const outcome = await read(device);
      outcomes.loopers.push(outcome);
      if (outcome !== 'served') await new Promise((wake) => setTimeout(wake, LOOPER_PAUSE_MS));
    }
  }
  const loops = [loop(randomUUID()), loop(randomUUID())];
  while (outcomes.readers.length < count) outcomes.readers.push(await read(randomUUID()));
  await Promise.all(loops);
  return outcomes;
}
