import { z } from 'zod';

import { PLACE_IDS } from '@/engine';

import { languageSchema } from './language';

export const settingsSchema = z.object({
  showTW: z.boolean(),
  showCN: z.boolean(),
  showJP: z.boolean(),
  language: z.union([languageSchema, z.literal('device')]),
  largeText: z.boolean(),
  /** The birthplace that a new profile starts from. */
  lastPlaceId: z.enum(PLACE_IDS).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  showTW: true,
  showCN: true,
  showJP: false,
  language: 'device',
  largeText: false,
};
