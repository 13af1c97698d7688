import { z } from 'zod';

import { birthSchema } from './chart';
import {
  followupReplySchema,
  pairingReplySchema,
  pairingTypeSchema,
  readingReplySchema,
  targetSchema,
} from './contract';

const stamped = { id: z.string(), createdAt: z.iso.datetime() };

export const readingSchema = readingReplySchema.extend({ ...stamped, profileId: z.uuid() });
export type Reading = z.infer<typeof readingSchema>;

const partnerSchema = z.object({ name: z.string().min(1), birth: birthSchema });
export type Partner = z.infer<typeof partnerSchema>;

export const pairingSchema = z.object({
  ...stamped,
  profileAId: z.uuid(),
  profileBId: z.uuid(),
  type: pairingTypeSchema,
  /** The two people as they were analysed, so that the result outlives their profiles. */
  profileSnapshot: z.tuple([partnerSchema, partnerSchema]),
  /** Null until the first analysis is done. */
  result: pairingReplySchema.nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;
export type PairChoice = Pick<Pairing, 'profileAId' | 'profileBId' | 'type'>;

const inThread = { ...stamped, threadKind: z.enum(['reading', 'pairing']), threadId: z.uuid() };

export const messageSchema = z.discriminatedUnion('role', [
  z.object({ ...inThread, role: z.literal('user'), text: z.string() }),
  followupReplySchema.extend({ ...inThread, role: z.literal('assistant') }),
]);
export type Message = z.infer<typeof messageSchema>;

/** How many messages a thread holds, and the question that is typed but not yet answered. */
export const threadSchema = z.object({ length: z.int().min(0), draft: z.string() });
export type Thread = z.infer<typeof threadSchema>;

/** A request that began and has not succeeded: pending while it runs, and failed ever after. */
export const requestSchema = z.object({ target: targetSchema, startedAt: z.iso.datetime() });
