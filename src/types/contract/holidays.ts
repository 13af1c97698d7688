import { z } from 'zod';

import { FIRST_YEAR, GOVERNED_REGIONS, LAST_YEAR } from '@/engine';

import { holidaySchema } from '../holiday';

export const holidaysQuerySchema = z.object({
  region: z.enum(GOVERNED_REGIONS),
  year: z.coerce.number().int().min(FIRST_YEAR).max(LAST_YEAR),
});

export const holidaysReplySchema = z.array(holidaySchema);
