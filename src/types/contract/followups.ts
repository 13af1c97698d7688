import { z } from 'zod';

import { limits } from '@/config';

import { typedText } from '../text';
import { pairingResultSchema, pairSchema } from './pairings';
import { targetSchema } from './purchases';
import { aspectsSchema } from './readings';
import { askingSchema, passageSchema, personSchema, writerKindSchema } from './shared';

export const questionSchema = typedText(limits.questionCharacters);

/** Only `answered` uses one of the day's follow-ups. `referred` is to a help line. */
export const OUTCOMES = ['answered', 'declined', 'referred'] as const;

const sentMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionSchema }),
  passageSchema.extend({ role: z.literal('assistant'), outcome: z.enum(OUTCOMES).optional() }),
]);

export const followupRequestSchema = askingSchema.extend({
  /** The profile or pairing that holds the pass, with what was already written about it. */
  target: z.discriminatedUnion('kind', [
    targetSchema.extend({
      kind: z.literal('profile'),
      person: personSchema,
      reading: z.object({ aspects: aspectsSchema }),
    }),
    targetSchema.extend({
      kind: z.literal('pairing'),
      ...pairSchema.shape,
      result: pairingResultSchema,
    }),
  ]),
  /** The thread's last messages, oldest first, without the new question. */
  messages: z.array(sentMessageSchema).max(limits.messagesSent),
  question: questionSchema,
});
export type FollowupRequest = z.infer<typeof followupRequestSchema>;

/** `region` and `name` are in the request's language. It has a number, an address or both. */
export const helpLineSchema = z.object({
  region: z.string().min(1),
  name: z.string().min(1),
  phone: z
    .string()
    .regex(/^\d[\d -]*$/)
    .optional(),
  url: z.string().startsWith('https://').optional(),
});
export type HelpLine = z.infer<typeof helpLineSchema>;

export const followupReplySchema = passageSchema.extend({
  writer: writerKindSchema,
  outcome: z.enum(OUTCOMES),
  /** With `declined`: questions that can be answered. */
  suggestions: z.array(z.string().min(1)).optional(),
  /** With `referred`. The text gives them too, for a client that shows nothing else. */
  helpLines: z.array(helpLineSchema).optional(),
});
export type FollowupReply = z.infer<typeof followupReplySchema>;
