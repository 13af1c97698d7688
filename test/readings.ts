/** Stored records of readings, pairings and passes, by key, to seed a test. */
import { randomUUID } from 'node:crypto';

import { CHART_RULES_VERSION } from '@/engine';
import { NO_ENTITLEMENTS } from '@/types/purchases';

import { FIXED } from './standIn';

type Owner = { id: string };

const createdAt = '2026-01-02T04:00:00.000Z';
export const DAY_MS = 86_400_000;

export const entitlementRecord = (changed: object) => ({
  'entitlements.only': { ...NO_ENTITLEMENTS, ...changed },
});

export const CONSENT = { 'settings.only': { maySend: true } };

/** Written just now under today's rules, unless `changed` says otherwise. */
export const readingRecord = ({ id }: Owner, changed: object = {}) => ({
  [`reading.${id}`]: {
    ...FIXED['/readings'],
    id: randomUUID(),
    profileId: id,
    createdAt: new Date().toISOString(),
    rulesVersion: CHART_RULES_VERSION,
    ...changed,
  },
});

/** A profile's pass, which only the device knows of. */
export const passRecord = ({ id }: Owner, daysAgo = 0) => ({
  [`secure.pass.${id}.0`]: {
    transactionId: randomUUID(),
    targetKind: 'profile',
    targetId: id,
    purchasedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
    expiresAt: new Date(Date.now() + (30 - daysAgo) * DAY_MS).toISOString(),
  },
});

/** A profile's thread: `Question 1`, `Pro 1` with `Plain 1`, `Question 2` and so on. */
export function threadRecords({ id: threadId }: Owner, length: number) {
  const messages = Array.from({ length }, (_, index) => {
    const id = `${threadId}.${String(index).padStart(6, '0')}`;
    const turn = Math.floor(index / 2) + 1;
    const said =
      index % 2 === 0
        ? { role: 'user', text: `Question ${turn}` }
        : { role: 'assistant', pro: `Pro ${turn}`, plain: `Plain ${turn}`, writer: 'model' };
    return [`message.${id}`, { id, threadKind: 'reading', threadId, createdAt, ...said }];
  });
  return { [`thread.${threadId}`]: { length, draft: '' }, ...Object.fromEntries(messages) };
}
