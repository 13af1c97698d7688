import type { OutgoingHttpHeaders } from 'node:http';

import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

import { EVENT_STREAM, type StreamEvent } from '@/types/contract';

import { deviceOf } from '../guards';
import { loggedRefusal, Refusal } from '../refusal';
import type { Listener } from '../writers/writer';

const STREAM_HEADERS = {
  'content-type': `${EVENT_STREAM}; charset=utf-8`,
  'cache-control': 'no-store, no-transform',
  // nginx would otherwise hold the events back until the last.
  'x-accel-buffering': 'no',
};

/** Aborts when the app stops waiting. Its reason is a refusal that nobody hears or logs. */
function hangUpOf({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableEnded) controller.abort(new Refusal('badRequest'));
  });
  return controller.signal;
}

/** The stream opens with its first event, so that any refusal before then has its own status. */
function sendEvent(reply: FastifyReply, event: StreamEvent, data: unknown): void {
  if (!reply.raw.headersSent) {
    reply.headers(STREAM_HEADERS).hijack();
    reply.raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
  }
  reply.raw.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  if (event !== 'card') reply.raw.end();
}

/** Sends a text as events to a client that asks for them, and as one JSON body to any other. */
export async function deliver<Written>(
  reply: FastifyReply,
  schema: z.ZodType<Written>,
  write: (listener: Listener<object>) => Promise<Written>,
): Promise<void> {
  const { request } = reply;
  const isStream = request.headers.accept?.toLowerCase().includes(EVENT_STREAM);
  try {
    const written = await write({
      device: deviceOf(request),
      signal: hangUpOf(reply),
      onCard(card) {
        if (isStream) sendEvent(reply, 'card', card);
      },
    });
    if (isStream) sendEvent(reply, 'done', schema.parse(written));
    else await reply.send(written);
  } catch (error) {
    if (!reply.raw.headersSent) throw error;
    sendEvent(reply, 'refusal', { code: loggedRefusal(error as Error, request).code });
  }
}
