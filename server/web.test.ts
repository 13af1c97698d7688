import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { refusal, scratchFolder, testBackend } from '@test/backend';

import { finishWeb } from '../scripts/web/finish';

const SCRIPT = `index-${'0f'.repeat(16)}.js`;

async function serve(page = 'release one') {
  const WEB_DIR = scratchFolder();
  writeFileSync(join(WEB_DIR, 'index.html'), page);
  writeFileSync(join(WEB_DIR, SCRIPT), 'start();'.repeat(1000));
  utimesSync(join(WEB_DIR, 'index.html'), 0, 0);
  finishWeb(WEB_DIR);
  return testBackend({ WEB_DIR });
}

test("a browser gets the app at any screen's address, and a program gets a refusal", async () => {
  const backend = await serve();
  const page = await fetch(`${backend.url}/day/2024-02-10`, { headers: { accept: 'text/html' } });

  expect([page.status, await page.text()]).toEqual([200, 'release one']);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");
  expect(page.headers.get('x-content-type-options')).toBe('nosniff');
  expect(await backend.get('/day/2024-02-10')).toEqual(refusal(404, 'notFound'));
});

test.each(['br', 'gzip'])('a hashed file comes as %s, to be kept for a year', async (encoding) => {
  const { url } = await serve();
  const script = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': encoding } });

  expect(await script.text()).toBe('start();'.repeat(1000));
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': encoding,
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringContaining('Accept-Encoding'),
  });
});

test('a new page of the same size and date is never taken for the old one', async () => {
  const plain = { 'accept-encoding': 'identity' };
  const old = await fetch((await serve('release one')).url, { headers: plain });
  const { url } = await serve('release two');
  // The tag that 1.0.0 gave a file of this size and date.
  const fresh = await fetch(url, {
    headers: { ...plain, 'if-none-match': 'W/"b-0"', 'cache-control': 'max-age=0' },
  });

  expect(old.headers.get('cache-control')).toBe('no-cache');
  expect([old.headers.get('etag'), old.headers.get('last-modified')]).toEqual([null, null]);
  expect(await fresh.text()).toBe('release two');
  expect((await fetch(`${url}/sw.js`)).headers.get('cache-control')).toBe('no-cache');
});
