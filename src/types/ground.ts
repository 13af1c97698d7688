import { z } from 'zod';

import {
  BRANCHES,
  ELEMENTS,
  PILLAR_NAMES,
  RELATION_KINDS,
  SOLAR_TERMS,
  SPIRITS,
  STEMS,
  TEN_GODS,
} from '@/engine';

/** Something in a chart that a text rests on. It holds terms only, and the app words it. */
export const groundSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['dayMaster', 'strength', 'structure', 'favourable', 'climate']) }),
  z.object({ kind: z.literal('element'), element: z.enum(ELEMENTS) }),
  z.object({ kind: z.literal('pillar'), pillar: z.enum(PILLAR_NAMES) }),
  z.object({ kind: z.literal('tenGod'), tenGod: z.enum(TEN_GODS) }),
  z.object({ kind: z.literal('spirit'), spirit: z.enum(SPIRITS) }),
  z.object({
    kind: z.literal('relation'),
    relation: z.enum(RELATION_KINDS),
    characters: z
      .array(z.enum([...STEMS, ...BRANCHES]))
      .min(2)
      .max(3),
  }),
  z.object({ kind: z.literal('luck'), startYear: z.int() }),
  z.object({ kind: z.literal('year'), year: z.int() }),
  /** The month that `term` opens, in the annual flow of `year`. */
  z.object({ kind: z.literal('month'), year: z.int(), term: z.enum(SOLAR_TERMS) }),
]);
export type Ground = z.infer<typeof groundSchema>;
