import { lightFormat } from 'date-fns/lightFormat';
import type { z } from 'zod';

import { limits } from '@/config';
import { BackendError } from '@/services/backend';
import type { Target } from '@/types/contract';
import type { Language } from '@/types/language';

import type { Reader, Transaction } from '../database';
import { requireConnection, type Session, timestamp } from '../session';
import { requestsTable } from '../tables';

export interface Asking {
  target: Target;
  language: Language;
}

export interface Call<Reply> {
  path: string;
  schema: z.ZodType<Reply>;
  body: object;
  save(tx: Transaction, reply: Reply): Promise<void>;
}

/** `dropped` is for a target that was edited or deleted in the meantime. */
export type Outcome = 'done' | 'needsPass' | 'dropped';

function isFirstMalformed(failures: number, error: Error): boolean {
  return failures === 0 && error instanceof BackendError && error.kind === 'malformed';
}

/**
 * Records a request, sends it and stores its reply. The record is what entitles the reply to be
 * stored: an edit or a delete removes it, which hangs up. A failure leaves it, which offers Retry.
 */
export async function exchange<Reply>(
  session: Session,
  id: string,
  { target, language }: Asking,
  prepare: (tx: Transaction) => Promise<Call<Reply> | Exclude<Outcome, 'done'>>,
): Promise<Outcome> {
  const { db, queryClient } = session;
  const call = await db.transact(async (tx) => {
    const prepared = await prepare(tx);
    if (typeof prepared === 'string') return prepared;
    await requireConnection(session);
    tx.put(requestsTable, id, { target, startedAt: timestamp(session) });
    return prepared;
  });
  if (typeof call === 'string') return call;

  const isWanted = async (reader: Reader): Promise<boolean> =>
    Boolean(await reader.get(requestsTable, id));
  const stop = new AbortController();
  const deadline = setTimeout(() => stop.abort(), limits.requestMs);
  const unsubscribe = db.subscribe(async (changes) => {
    const hasRemoval = changes.some(([, value]) => value === null);
    if (hasRemoval && !(await isWanted(db).catch(() => true))) stop.abort();
  });

  try {
    const body = { language, today: lightFormat(session.now(), 'yyyy-MM-dd'), ...call.body };
    const reply = await queryClient
      .getMutationCache()
      .build(queryClient, {
        mutationFn: () => session.request(call.path, call.schema, { body, signal: stop.signal }),
        retry: isFirstMalformed,
        retryDelay: 0,
      })
      .execute(undefined);
    return await db.transact(async (tx) => {
      if (!(await isWanted(tx))) return 'dropped';
      await call.save(tx, reply);
      tx.remove(requestsTable, id);
      return 'done';
    });
  } catch (error) {
    if (await isWanted(db)) throw error;
    return 'dropped';
  } finally {
    clearTimeout(deadline);
    unsubscribe();
  }
}
