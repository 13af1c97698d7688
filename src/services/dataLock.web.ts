/** Tabs share their storage, and each keeps its own view of it, so only one at a time may hold it. */

const LOCK = 'almanac.data';
/** A page that is reloading may take a moment to let go. */
const HANDOVER_MS = 1000;

let held: AbortSignal | null = null;

function lock(options: LockOptions): Promise<AbortSignal | null> {
  const lost = new AbortController();
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK, options, (granted) => {
        resolve(granted && lost.signal);
        // The lock lasts as long as this promise, so until the page closes or another tab takes it.
        return granted && new Promise(() => undefined);
      })
      .catch(() => {
        lost.abort();
        resolve(null);
      });
  });
}

/** A page served over plain HTTP has no Web Locks. There the newest tab tells the others to stop. */
function announce(): AbortSignal {
  const lost = new AbortController();
  const channel = new BroadcastChannel(LOCK);
  channel.onmessage = () => {
    lost.abort();
    channel.close();
  };
  channel.postMessage(null);
  return lost.signal;
}

async function acquire(takeOver: boolean): Promise<AbortSignal | null> {
  if (!navigator.locks) return announce();
  if (takeOver) return lock({ steal: true });
  return (await lock({ ifAvailable: true })) ?? lock({ signal: AbortSignal.timeout(HANDOVER_MS) });
}

export async function holdData(takeOver: boolean): Promise<AbortSignal | null> {
  if (!held || held.aborted) held = await acquire(takeOver);
  return held;
}
