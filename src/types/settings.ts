import { z } from 'zod';

import { PLACE_IDS } from '@/engine';

import { languageSchema } from './language';

/** Each setting has a default or is optional, so that those stored before it was added still open. */
export const settingsSchema = z.object({
  showTW: z.boolean().default(true),
  showCN: z.boolean().default(true),
  showJP: z.boolean().default(false),
  language: z.union([languageSchema, z.literal('device')]).default('device'),
  largeText: z.boolean().default(false),
  /** Consent to send births and charts to the backend, where a model may see them. */
  maySend: z.boolean().default(false),
  /** The birthplace last chosen, which the list of places offers first. */
  lastPlaceId: z.enum(PLACE_IDS).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
