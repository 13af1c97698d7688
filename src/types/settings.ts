import { z } from 'zod';

import { languageSchema } from './language';

export const settingsSchema = z.object({
  showTW: z.boolean(),
  showCN: z.boolean(),
  showJP: z.boolean(),
  language: z.union([languageSchema, z.literal('device')]),
  largeText: z.boolean(),
  /** The birthplace that a new profile starts from. */
  lastPlaceId: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  showTW: true,
  showCN: true,
  showJP: false,
  language: 'device',
  largeText: false,
};
