import { z } from 'zod';

import { FIRST_DATE, LAST_DATE } from '@/engine';

/** A day that exists, within the engine's range. */
export const dateSchema = z.iso.date().refine((date) => date >= FIRST_DATE && date <= LAST_DATE);
