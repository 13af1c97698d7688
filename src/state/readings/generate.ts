import { charged, needsSlot, quotaOf } from '@/rules/quota';
import type { Target } from '@/types/contract';

import { ONLY, type Reader } from '../database';
import { runJob } from '../jobs';
import { type Session, timestamp } from '../session';
import { readEntitlements, readPasses } from '../purchases/holdings';
import { entitlementsTable } from '../tables';
import { type Asking, exchange, type Outcome } from './exchange';
import { readSubject } from './subject';
import { requestId } from './threads';

async function hasPass(reader: Reader, { id }: Target): Promise<boolean> {
  return (await readPasses(reader, id)).length > 0;
}

/** Whether the target is paid for, or a free slot is left that no running request holds. */
export async function mayGenerate(
  { writing }: Session,
  reader: Reader,
  target: Target,
): Promise<boolean> {
  const running = [...writing.values()].filter(
    ({ kind, id }) => kind === target.kind && id !== target.id,
  );
  const entitlements = await readEntitlements(reader);
  if (!needsSlot(entitlements, target, await hasPass(reader, target))) return true;
  let { left } = quotaOf(entitlements, target.kind);
  for (const other of running) {
    if (needsSlot(entitlements, other, await hasPass(reader, other))) left--;
  }
  return left > 0;
}

/** Writes a reading or a pairing's analysis. The text and its charge are stored together. */
export function generate(session: Session, asking: Asking): Promise<Outcome | undefined> {
  const { target } = asking;
  const id = requestId(target.id, 'text');

  return runJob(session, id, () =>
    exchange(session, id, asking, async (start) => {
      const subject = await readSubject(start, target);
      if (!subject) return 'dropped';
      if (!(await mayGenerate(session, start, target))) return 'needsPass';
      session.writing.set(target.id, target);
      return {
        path: subject.path,
        schema: subject.schema,
        body: subject.about,
        async save(tx, reply) {
          if (!(await subject.save(tx, reply, timestamp(session)))) return;
          const before = await readEntitlements(tx);
          tx.put(entitlementsTable, ONLY, charged(before, target, await hasPass(tx, target)));
        },
      };
    }).finally(() => session.writing.delete(target.id)),
  );
}
