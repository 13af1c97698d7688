import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGES } from '@/types/language';

import { startBackend } from '../server/backend';
import { run } from '../server/commands/run';
import { readSettings } from '../server/settings';
import { goodBodies, newTarget, post, receipt } from '../test/requests';

const ROUTES = ['/readings', '/pairings', '/followups'] as const;

/** Prints each reply for a person to judge, and resolves to the number that failed. */
async function askEverything(url: string): Promise<number> {
  const target = newTarget();
  await post(`${url}/receipts`, receipt(target));
  let failures = 0;
  for (const language of LANGUAGES) {
    for (const route of ROUTES) {
      const started = performance.now();
      const { status, body } = await post(url + route, { ...goodBodies(target)[route], language });
      const seconds = ((performance.now() - started) / 1000).toFixed(1);
      console.log(`${status === 200 ? 'ok' : 'FAILED'} ${route} ${language} in ${seconds} s`);
      console.log(JSON.stringify(body, null, 2).replace(/^/gm, '    '));
      if (status !== 200) failures++;
    }
  }
  return failures;
}

run(async () => {
  if (!process.env.MODEL_URL) throw new Error('Set MODEL_URL and MODEL_NAME to a model server.');
  const ownSettings = { HOST: '127.0.0.1', PORT: '0', DEMO: '1', DATABASE_URL: '' };
  const settings = readSettings({ ...process.env, ...ownSettings });
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'model-check-'));
  try {
    const backend = await startBackend({ ...settings, DATA_DIR });
    const failures = await askEverything(backend.url).finally(backend.close);
    if (failures > 0) throw new Error(`${failures} requests failed.`);
    console.log('The model completed every route in every language.');
  } finally {
    rmSync(DATA_DIR, { recursive: true });
  }
});
