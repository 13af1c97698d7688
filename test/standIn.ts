import { REFUSAL_STATUS } from '../server/refusal';
import { ASPECTS, type RefusalCode } from '../src/types/contract';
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
  '/followups': { ...passage('answer'), writer: 'model' },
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

const MALFORMED: Record<string, unknown> = {
  '/readings': { ...FIXED['/readings'], aspects: FIXED['/readings'].aspects.slice(0, 10) },
  '/pairings': { ...FIXED['/pairings'], score: 101 },
  '/followups': { pro: 'Pro answer', writer: 'model' },
};

type Route = keyof typeof FIXED | '/receipts' | '/restore';

interface Fault {
  /** Waits this long, then does the rest. */
  delayMs?: number;
  drop?: boolean;
  refuse?: RefusalCode;
  /** Sends 10 aspects, a score of 101, or an answer with no plain part. */
  malform?: boolean;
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
    // A browser silently sends a request again if a connection that it reused is dropped.
    response.setHeader('connection', 'close');
    if (request.method === 'OPTIONS') return response.writeHead(204).end();

    const { pathname: route, searchParams } = new URL(request.url ?? '', server.url);
    seen.push({ route, deviceId: request.headers['x-device-id'], body: body && JSON.parse(body) });
    const fault = faults.get(route) ?? {};
    if (fault.times !== undefined && --fault.times === 0) faults.delete(route);

    if (fault.delayMs && !(await wait(fault.delayMs))) return;
    if (fault.drop) return request.socket.destroy();
    if (fault.refuse) return send(REFUSAL_STATUS[fault.refuse], { code: fault.refuse });
    if (fault.malform) return send(200, MALFORMED[route] ?? { malformed: true });
    const reply = replyTo(route, searchParams, body);
    return reply ? send(200, reply) : send(404, { code: 'notFound' });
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
