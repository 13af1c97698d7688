import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { DEFAULT_PORT } from '@/config';

function whole(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

const count = whole(1, 1_000_000_000);
const flag = z.stringbool({ error: 'must be 1 or 0' });
const folder = z.string().transform((path) => resolve(path));

const settingsSchema = z.object({
  PORT: whole(0, 65_535).default(DEFAULT_PORT),
  HOST: z.string().default('127.0.0.1'),
  DEMO: flag.default(false),
  DATA_DIR: folder.prefault('data'),
  WEB_DIR: folder
    .refine((path) => existsSync(join(path, 'index.html')), 'must be a folder with an index.html')
    .optional(),
  REQUESTS_A_MINUTE_PER_ADDRESS: count.default(600),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each bad setting, but not its value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error([...new Set(faults)].join('\n'));
}
