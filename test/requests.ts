import { randomUUID } from 'node:crypto';

import { type Birth, buildChart } from '../src/engine';
import {
  ASPECTS,
  CANNED_PROOF,
  DEVICE_HEADER,
  type FollowupRequest,
  type PairingRequest,
  type Person,
  type ReadingRequest,
  type Receipt,
  type Target,
} from '../src/types/contract';

const asking = { language: 'zh-Hant', today: '2027-01-06' } as const;
const passage = { pro: '日主得令。', plain: '底子不錯。' };

export function person(name = '示例', changes: Partial<Birth> = {}): Person {
  const birth: Birth = { gender: 'M', birthSolar: '1990-02-03', birthHour: 10, ...changes };
  return { name, birth, chart: buildChart(birth) };
}

function pair() {
  const b = person('乙', { gender: 'F', birthSolar: '1992-08-15', birthHour: 23 });
  return { type: 'love', a: person('甲'), b } as const;
}

export function readingRequest(changes: Partial<ReadingRequest> = {}): ReadingRequest {
  return { ...asking, person: person(), ...changes };
}

export function pairingRequest(changes: Partial<PairingRequest> = {}): PairingRequest {
  return { ...asking, ...pair(), ...changes };
}

export function newTarget(kind: Target['kind'] = 'profile'): Target {
  return { kind, id: randomUUID() };
}

export function followupRequest(
  { kind, id }: Target,
  changes: Partial<FollowupRequest> = {},
): FollowupRequest {
  const reading = { aspects: ASPECTS.map((key) => ({ key, ...passage })) };
  const result = { score: 70, strengths: passage, challenges: passage, advice: passage };
  const target =
    kind === 'profile' ? { kind, id, person: person(), reading } : { kind, id, ...pair(), result };
  return { ...asking, target, messages: [], question: '2028 年的事業如何？', ...changes };
}

/** A canned receipt of this moment: a pass for `target`, or ad removal without one. */
export function receipt(target?: Target, changes: Partial<Receipt> = {}): Receipt {
  return {
    transactionId: randomUUID(),
    productId: target ? 'pass30' : 'removeAds',
    purchasedAt: new Date().toISOString(),
    target,
    proof: CANNED_PROOF,
    ...changes,
  };
}

/** A good body for every POST route. The follow-up is about `target`. */
export function goodBodies(target = newTarget()) {
  return {
    '/readings': readingRequest(),
    '/pairings': pairingRequest(),
    '/followups': followupRequest(target),
    '/reports': { reason: 'wrong', aspect: 'career', writer: 'model' },
    '/receipts': receipt(target),
    '/restore': { receipts: [receipt()] },
  };
}

/** Posts as the app does, from a new device unless the headers name one. A string goes as it is. */
export function send(url: string, body: unknown, headers = {}, signal?: AbortSignal) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', [DEVICE_HEADER]: randomUUID(), ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
}

export async function post(...request: Parameters<typeof send>) {
  const response = await send(...request);
  return { status: response.status, body: await response.json() };
}
