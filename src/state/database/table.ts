import type { z } from 'zod';

import { SECURE_PREFIX } from '@/services/storage';

/** A kind of record. Each record is JSON under its own key, the prefix and then its id. */
export interface Table<T> {
  readonly prefix: string;
  readonly schema: z.ZodType<T>;
}

/** The id of the record in a table that has only one. */
export const ONLY = 'only';

export function table<T>(name: string, schema: z.ZodType<T>): Table<T> {
  return { prefix: `${name}.`, schema };
}

/** A table in the keychain. Its ids match `[\w.-]+`, and each record stays under 2 KB. */
export function secureTable<T>(name: string, schema: z.ZodType<T>): Table<T> {
  return table(SECURE_PREFIX + name, schema);
}
