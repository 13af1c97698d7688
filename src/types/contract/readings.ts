import { z } from 'zod';

import { askingSchema, passageSchema, personSchema, writerKindSchema } from './shared';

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
export type Aspect = (typeof ASPECTS)[number];

/** Each aspect exactly once. The backend sends them in the order of `ASPECTS`. */
export const aspectsSchema = z
  .array(z.object({ key: z.enum(ASPECTS), ...passageSchema.shape }))
  .length(ASPECTS.length)
  .refine((aspects) => new Set(aspects.map(({ key }) => key)).size === aspects.length);

export const readingRequestSchema = askingSchema.extend({ person: personSchema });
export type ReadingRequest = z.infer<typeof readingRequestSchema>;

export const readingReplySchema = z.object({ aspects: aspectsSchema, writer: writerKindSchema });
export type ReadingReply = z.infer<typeof readingReplySchema>;
