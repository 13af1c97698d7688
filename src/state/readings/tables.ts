import {
  type Message,
  messageSchema,
  pairingSchema,
  readingSchema,
  requestSchema,
  type Thread,
  threadSchema,
} from '@/types/reading';

import { type Reader, table } from '../database';

/** By the profile's id. */
export const readingsTable = table('reading', readingSchema);
export const pairingsTable = table('pairing', pairingSchema);
/** By the id of the profile or pairing. */
export const threadsTable = table('thread', threadSchema);
export const messagesTable = table('message', messageSchema);
export const requestsTable = table('request', requestSchema);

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
