import { z } from 'zod';

import { askingSchema, passageSchema, personSchema, writerKindSchema } from './shared';

export const PAIRING_TYPES = ['friend', 'love', 'business', 'family'] as const;
export const pairingTypeSchema = z.enum(PAIRING_TYPES);
export type PairingType = z.infer<typeof pairingTypeSchema>;

export const pairSchema = z.object({ type: pairingTypeSchema, a: personSchema, b: personSchema });

export const pairingResultSchema = z.object({
  score: z.int().min(0).max(100),
  strengths: passageSchema,
  challenges: passageSchema,
  advice: passageSchema,
});

export const pairingRequestSchema = askingSchema.extend(pairSchema.shape);
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export const pairingReplySchema = pairingResultSchema.extend({ writer: writerKindSchema });
export type PairingReply = z.infer<typeof pairingReplySchema>;
