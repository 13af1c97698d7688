import { z } from 'zod';

import { birthSchema } from './chart';
import { targetSchema } from './target';

export const ASPECTS = [
  'overview',
  'personality',
  'career',
  'wealth',
  'romance',
  'marriage',
  'health',
  'family',
  'study',
  'relationships',
  'trend',
] as const;

export const PAIRING_TYPES = ['friend', 'love', 'business', 'family'] as const;

const stamped = { id: z.string(), createdAt: z.iso.datetime() };
const passage = z.object({ pro: z.string(), plain: z.string() });
const writer = z.enum(['model', 'rules']);

export const readingSchema = z.object({
  ...stamped,
  profileId: z.uuid(),
  aspects: z.array(passage.extend({ key: z.enum(ASPECTS) })),
  writer,
});
export type Reading = z.infer<typeof readingSchema>;

const partnerSchema = z.object({ name: z.string().min(1), birth: birthSchema });
export type Partner = z.infer<typeof partnerSchema>;

const analysisSchema = z.object({
  score: z.int().min(0).max(100),
  strengths: passage,
  challenges: passage,
  advice: passage,
  writer,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const pairingSchema = z.object({
  ...stamped,
  profileAId: z.uuid(),
  profileBId: z.uuid(),
  type: z.enum(PAIRING_TYPES),
  /** The two people as they were analysed, so that the result outlives their profiles. */
  profileSnapshot: z.tuple([partnerSchema, partnerSchema]),
  /** Null until the first analysis is done. */
  result: analysisSchema.nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;
export type PairChoice = Pick<Pairing, 'profileAId' | 'profileBId' | 'type'>;

const inThread = { ...stamped, threadKind: z.enum(['reading', 'pairing']), threadId: z.uuid() };

const answerSchema = passage.extend({ writer });
export type Answer = z.infer<typeof answerSchema>;

export const messageSchema = z.discriminatedUnion('role', [
  z.object({ ...inThread, role: z.literal('user'), text: z.string() }),
  answerSchema.extend({ ...inThread, role: z.literal('assistant') }),
]);
export type Message = z.infer<typeof messageSchema>;

/** How many messages a thread holds, and the question that is typed but not yet answered. */
export const threadSchema = z.object({ length: z.int().min(0), draft: z.string() });
export type Thread = z.infer<typeof threadSchema>;

/** A request that began and has not succeeded: pending while it runs, and failed ever after. */
export const requestSchema = z.object({ target: targetSchema, startedAt: z.iso.datetime() });
