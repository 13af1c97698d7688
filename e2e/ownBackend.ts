import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { spawnBackend } from '../test/backendProcess';
import { test as base } from './readings';

/** For a test of Restore: all the installs of one demo backend share one store account. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it.
  async baseURL({}, run) {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'almanac-e2e-'));
    const backend = await spawnBackend({ DATA_DIR, DEMO: '1', WEB_DIR: 'dist/demo' });
    await run(backend.url);
    await backend.stop();
    rmSync(DATA_DIR, { recursive: true });
  },
});
