import { z } from 'zod';

import { type Holiday, HOLIDAY_KINDS, REGIONS } from '@/engine';

export const holidaySchema = z.object({
  date: z.iso.date(),
  region: z.enum(REGIONS),
  name: z.string().min(1),
  kind: z.enum(HOLIDAY_KINDS),
  provisional: z.boolean(),
  revised: z.iso.date(),
}) satisfies z.ZodType<Holiday>;
