import { REFUSAL_STATUS } from '../server/refusal';
import { ASPECTS, EVENT_STREAM, PAIRING_PARTS, type RefusalCode } from '../src/types/contract';
import { listen } from './listen';

const passage = (about: string) => ({ pro: `Pro ${about}`, plain: `Plain ${about}` });
const purchase = ({ proof: _, ...rest }: Record<string, unknown>) => rest;

export const FIXED = {
  '/readings': { aspects: ASPECTS.map((key) => ({ key, ...passage(key) })), writer: 'model' },
  '/pairings': {
    score: 72,
    strengths: passage('strengths'),
    challenges: passage('challenges'),
    advice: passage('advice'),
    writer: 'model',
  },
  '/followups': { ...passage('answer'), writer: 'model', outcome: 'answered' },
  '/reports': { status: 'recorded' },
  '/holidays': [
    {
      date: '2024-02-15',
      region: 'TW',
      name: 'Stand-in holiday',
      kind: 'bridge',
      provisional: false,
      revised: '2100-01-01',
    },
  ],
};

const aspects = ASPECTS.map((key) => ({ key, ...passage(key), grounds: [{ kind: 'structure' }] }));

/** The texts as a writer gives them and a stream ends with them: a reading has its grounds. */
export const WRITTEN = {
  '/readings': { ...FIXED['/readings'], aspects },
  '/pairings': FIXED['/pairings'],
  '/followups': FIXED['/followups'],
};

const CARDS: Record<string, object[]> = {
  '/readings': aspects,
  '/pairings': PAIRING_PARTS.map((key) => ({ key, ...passage(key) })),
};

const MALFORMED: Record<string, unknown> = {
  '/readings': { ...FIXED['/readings'], aspects: FIXED['/readings'].aspects.slice(0, 10) },
  '/pairings': { ...FIXED['/pairings'], score: 101 },
  '/followups': { pro: 'Pro answer', writer: 'model' },
};

/** The `Retry-After` of a `busy` refusal. */
export const BUSY_SECONDS = 20;

type Route = keyof typeof FIXED | '/receipts' | '/restore';

interface Fault {
  /** Waits this long, then does the rest. */
  delayMs?: number;
  drop?: boolean;
  refuse?: RefusalCode;
  /** Sends 10 aspects, a score of 101, or an answer with no plain part. */
  malform?: boolean;
  /** Fields that replace the fixed reply's, such as an `outcome`. */
  change?: object;
  /** A stream sends this many cards first, and only then is delayed, dropped or refused. */
  cards?: number;
  /** How many requests meet the fault. Without it, all do. */
  times?: number;
}

function replyTo(route: string, query: URLSearchParams, body: string): unknown {
  if (route === '/receipts') return purchase(JSON.parse(body));
  if (route === '/restore') {
    return { purchases: JSON.parse(body).receipts.map(purchase), refused: [] };
  }
  if (route === '/holidays') {
    return query.get('region') === 'TW' && query.get('year') === '2024' ? FIXED[route] : [];
  }
  return FIXED[route as keyof typeof FIXED];
}

/** A backend of fixed replies for tests. It accepts every receipt, so that a test can buy a pass. */
export async function startStandIn(port = 0) {
  const faults = new Map<string, Fault>();
  const seen: { route: string; deviceId: unknown; body: unknown }[] = [];

  const server = await listen(async ({ request, response, body, wait, send }) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-headers', '*');
    response.setHeader('access-control-expose-headers', '*');
    // A browser silently sends a request again if a connection that it reused is dropped.
    response.setHeader('connection', 'close');
    if (request.method === 'OPTIONS') return response.writeHead(204).end();

    const { pathname: route, searchParams } = new URL(request.url ?? '', server.url);
    seen.push({ route, deviceId: request.headers['x-device-id'], body: body && JSON.parse(body) });
    const fault = faults.get(route) ?? {};
    if (fault.times !== undefined && --fault.times === 0) faults.delete(route);

    const isStream = route in WRITTEN && request.headers.accept?.includes(EVENT_STREAM);
    function emit(event: string, data: unknown) {
      if (!response.headersSent) response.writeHead(200, { 'content-type': EVENT_STREAM });
      const text = `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
      return new Promise((sent) =>
        event === 'card' ? response.write(text, sent) : sent(response.end(text)),
      );
    }
    const finish = (reply: unknown) => (isStream ? emit('done', reply) : send(200, reply));

    const early = (isStream && CARDS[route]?.slice(0, fault.cards ?? 0)) || [];
    for (const card of early) await emit('card', card);
    if (fault.delayMs && !(await wait(fault.delayMs))) return;
    if (fault.drop) return request.socket.destroy();
    if (fault.refuse && response.headersSent) return emit('refusal', { code: fault.refuse });
    if (fault.refuse === 'busy') response.setHeader('retry-after', BUSY_SECONDS);
    if (fault.refuse) return send(REFUSAL_STATUS[fault.refuse], { code: fault.refuse });
    if (fault.malform) return finish(MALFORMED[route] ?? { malformed: true });
    const reply = isStream
      ? WRITTEN[route as keyof typeof WRITTEN]
      : replyTo(route, searchParams, body);
    if (!reply) return send(404, { code: 'notFound' });
    return finish(fault.change ? { ...reply, ...fault.change } : reply);
  }, port);

  return {
    ...server,
    /** Sets how a route misbehaves. With no fault it behaves again. */
    set: (route: Route, fault: Fault = {}) => void faults.set(route, { ...fault }),
    requests: (route: Route) => seen.filter((request) => request.route === route),
    count: (route: Route) => seen.filter((request) => request.route === route).length,
    reset() {
      faults.clear();
      seen.length = 0;
    },
  };
}
