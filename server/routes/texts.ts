import type { FastifyReply } from 'fastify';

import { isPassActive } from '@/rules/passes';
import {
  followupReplySchema,
  followupRequestSchema,
  pairingReplySchema,
  pairingRequestSchema,
  readingReplySchema,
  readingRequestSchema,
} from '@/types/contract';

import { Refusal } from '../refusal';
import { takeFollowup } from '../storage/followupCounts';
import { passesOf } from '../storage/purchases';
import type { Writer } from '../writers/writer';
import { postSchema, type Routes } from './routes';

/** Aborts when the app stops waiting. Its reason is a refusal that nobody hears or logs. */
function hangUpOf({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableEnded) controller.abort(new Refusal('badRequest'));
  });
  return controller.signal;
}

export const textRoutes: Routes = async (app, { parts, guards }) => {
  function requireWriter(): Writer {
    if (!parts.writer) throw new Refusal('noWriter');
    return parts.writer;
  }

  app.post(
    '/readings',
    {
      onRequest: guards.text,
      schema: postSchema('Read one chart', readingRequestSchema, readingReplySchema),
    },
    ({ body }, reply) => requireWriter().reading(body, hangUpOf(reply)),
  );

  app.post(
    '/pairings',
    {
      onRequest: guards.text,
      schema: postSchema('Compare two charts', pairingRequestSchema, pairingReplySchema),
    },
    ({ body }, reply) => requireWriter().pairing(body, hangUpOf(reply)),
  );

  app.post(
    '/followups',
    {
      onRequest: guards.text,
      schema: postSchema('Ask a follow-up question', followupRequestSchema, followupReplySchema),
    },
    async ({ body }, reply) => {
      const writer = requireWriter();
      const hangUp = hangUpOf(reply);
      const now = parts.now();
      if (!isPassActive(await passesOf(parts.db, body.target), now)) throw new Refusal('noPass');
      const giveBack = await takeFollowup(parts.db, body.target, now);
      if (!giveBack) throw new Refusal('dailyLimit');
      try {
        // Checked here, since a reply that fails on its way out would not be given back.
        const answer = followupReplySchema.parse(await writer.followup(body, hangUp));
        hangUp.throwIfAborted();
        return answer;
      } catch (error) {
        await giveBack();
        throw error;
      }
    },
  );
};
