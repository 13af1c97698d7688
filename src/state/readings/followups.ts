import { limits } from '@/config';
import { isPassActive } from '@/rules/passes';
import { type FollowupReply, followupReplySchema, type FollowupRequest } from '@/types/contract';
import type { Message } from '@/types/reading';

import type { Database } from '../database';
import { runJob } from '../jobs';
import { answerFrom } from '../replies';
import { type Session, timestamp } from '../session';
import { confirmOrders, isOrderFor } from '../purchases/purchases';
import { readOrders, readPasses } from '../purchases/holdings';
import { findTarget, messagesTable, threadsTable } from '../tables';
import { type Asking, exchange, type Outcome } from './exchange';
import { readSubject } from './subject';
import { lastMessages, messageId, readThread, requestId } from './threads';

export function saveDraft(db: Database, threadId: string, draft: string): Promise<void> {
  return db.transact(async (tx) => {
    if (!(await findTarget(tx, threadId))) return;
    tx.put(threadsTable, threadId, { ...(await readThread(tx, threadId)), draft });
  });
}

function asSent(message: Message): FollowupRequest['messages'][number] {
  return message.role === 'user'
    ? { role: 'user', text: message.text }
    : { role: 'assistant', pro: message.pro, plain: message.plain };
}

/** The question stays the thread's draft until it is stored together with its answer. */
export function ask(
  session: Session,
  asking: Asking,
  question: string,
): Promise<Outcome | undefined> {
  const { target } = asking;
  const threadId = target.id;
  const id = requestId(threadId, 'answer');

  return runJob(session, id, async () => {
    // A renewal may be paid for and unconfirmed. If it stays so, the pass in hand decides.
    if ((await readOrders(session.db)).some((order) => isOrderFor(order, target))) {
      await confirmOrders(session).catch(() => undefined);
    }

    return exchange<FollowupReply>(session, id, asking, async (start) => {
      const written = (await readSubject(start, target))?.written;
      if (!written) return 'dropped';
      if (!isPassActive(await readPasses(start, threadId), session.now())) return 'needsPass';
      const messages = (await lastMessages(start, threadId, limits.messagesSent)).map(asSent);
      return {
        path: '/followups',
        schema: followupReplySchema,
        body: { target: written, messages, question },
        async save(tx, answer) {
          const { length } = await readThread(tx, threadId);
          const threadKind = target.kind === 'profile' ? 'reading' : 'pairing';
          const shared = { threadKind, threadId, createdAt: timestamp(session) } as const;
          const added: Message[] = [
            { ...shared, id: messageId(threadId, length), role: 'user', text: question },
            {
              ...shared,
              id: messageId(threadId, length + 1),
              role: 'assistant',
              ...answerFrom(answer),
            },
          ];
          for (const message of added) tx.put(messagesTable, message.id, message);
          tx.put(threadsTable, threadId, { length: length + added.length, draft: '' });
        },
      };
    });
  });
}
