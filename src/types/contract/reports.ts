import { z } from 'zod';

import { PAIRING_PARTS } from './pairings';
import { ASPECTS } from './readings';
import { writerKindSchema } from './shared';

export const REPORT_REASONS = ['wrong', 'offTopic', 'harmful', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** It has no room for the text that is reported, or for any words of the user's. */
export const reportSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS),
  aspect: z.enum([...ASPECTS, ...PAIRING_PARTS, 'answer']),
  writer: writerKindSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportReplySchema = z.object({ status: z.literal('recorded') });
