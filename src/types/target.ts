import { z } from 'zod';

/** What a text is written about, and a pass is bound to. */
export const targetSchema = z.object({ kind: z.enum(['profile', 'pairing']), id: z.uuid() });
export type Target = z.infer<typeof targetSchema>;
