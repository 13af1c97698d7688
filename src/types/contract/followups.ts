import { z } from 'zod';

import { limits } from '@/config';

import { typedText } from '../text';
import { pairingResultSchema, pairSchema } from './pairings';
import { targetSchema } from './purchases';
import { aspectsSchema } from './readings';
import { askingSchema, passageSchema, personSchema, writerKindSchema } from './shared';

export const questionSchema = typedText(limits.questionCharacters);

const sentMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionSchema }),
  passageSchema.extend({ role: z.literal('assistant') }),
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

export const followupReplySchema = passageSchema.extend({ writer: writerKindSchema });
export type FollowupReply = z.infer<typeof followupReplySchema>;
