import { z } from 'zod';

import { ACTIVITIES, FIRST_YEAR, LAST_YEAR } from '@/engine';

import { dateSchema } from './date';

export const MOST_IN_PARTY = 12;

export const activitySchema = z.enum(ACTIVITIES);

/** `id` is a profile's, unless the person is known only by a name and a year. */
const memberSchema = z.object({
  id: z.string(),
  isMain: z.boolean(),
  guest: z
    .object({ name: z.string().min(1), birthYear: z.int().min(FIRST_YEAR).max(LAST_YEAR) })
    .optional(),
});

/** What the last search for good days was for, and for whom. */
export const partySchema = z.object({
  activity: activitySchema,
  members: z.array(memberSchema).max(MOST_IN_PARTY),
  updatedAt: z.iso.datetime(),
});

export const shortListedSchema = z.object({
  id: z.string(),
  activity: activitySchema,
  date: dateSchema,
  createdAt: z.iso.datetime(),
});

export type PartyMember = z.infer<typeof memberSchema>;
export type StoredParty = z.infer<typeof partySchema>;
export type ShortListed = z.infer<typeof shortListedSchema>;
