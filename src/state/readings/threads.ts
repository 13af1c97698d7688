import type { Message, Thread } from '@/types/reading';

import type { Reader } from '../database';
import { messagesTable, threadsTable } from '../tables';

const SEQUENCE_DIGITS = 6;

/** A target has at most one request for its text and one for an answer. It also names their jobs. */
export function requestId(targetId: string, wanted: 'text' | 'answer'): string {
  return `${targetId}.${wanted}`;
}

export function messageId(threadId: string, sequence: number): string {
  return `${threadId}.${String(sequence).padStart(SEQUENCE_DIGITS, '0')}`;
}

/** A thread whose record is unreadable is counted from its messages, so none is overwritten. */
export async function readThread(reader: Reader, threadId: string): Promise<Thread> {
  const thread = await reader.get(threadsTable, threadId);
  if (thread) return thread;
  if (!(await reader.get(messagesTable, messageId(threadId, 0)))) return { length: 0, draft: '' };
  const last = (await reader.ids(messagesTable, `${threadId}.`)).pop() as string;
  return { length: Number(last.slice(-SEQUENCE_DIGITS)) + 1, draft: '' };
}

/** Oldest first. No keys are listed, so it takes as long however much is stored. */
export async function lastMessages(
  reader: Reader,
  threadId: string,
  most: number,
): Promise<Message[]> {
  const { length } = await readThread(reader, threadId);
  const first = Math.max(0, length - most);
  const ids = Array.from({ length: length - first }, (_, index) =>
    messageId(threadId, first + index),
  );
  return reader.getMany(messagesTable, ids);
}
