import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { fixedWriter, refusal, scratchFolder, testBackend } from '@test/backend';
import { readingRequest } from '@test/requests';

import document from '../docs/openapi.json';
import { describeApi } from './openapi';

test('health answers, and an unknown path is refused with a code', async () => {
  const backend = await testBackend();
  expect(await backend.get('/health')).toEqual({ status: 200, body: { status: 'ok' } });
  expect(await backend.get('/')).toEqual(refusal(404, 'notFound'));
  expect(await backend.get('/%E0%A4')).toEqual(refusal(400, 'badRequest'));
});

test.each([
  ['', '<h1>隱私權聲明</h1>'],
  ['?language=zh-Hans', '<h1>隐私声明</h1>'],
  ['?language=en', '<html lang="en">'],
])('/privacy%s is a page in its language', async (query, text) => {
  const response = await fetch(`${(await testBackend()).url}/privacy${query}`);
  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await response.text()).toContain(text);
});

test('/privacy refuses any other language', async () => {
  const backend = await testBackend();
  expect(await backend.get('/privacy?language=<b>')).toEqual(refusal(400, 'badRequest'));
});

test.each([
  ['http://localhost:8081', true],
  ['https://app.example', true],
  ['http://localhost.example', false],
  ['https://other.example', false],
])('a page from %s may call: %s', async (origin, isAllowed) => {
  const { url } = await testBackend({ ALLOWED_ORIGINS: 'https://app.example/' });
  const { headers } = await fetch(`${url}/readings`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'POST' },
  });
  expect(headers.get('access-control-allow-origin')).toBe(isAllowed ? origin : null);
});

test('WEB_DIR is served beside the API', async () => {
  const WEB_DIR = scratchFolder();
  writeFileSync(join(WEB_DIR, 'index.html'), 'the app');
  const backend = await testBackend({ WEB_DIR });
  expect(await (await fetch(backend.url)).text()).toBe('the app');
  expect((await backend.get('/health')).status).toBe(200);
  expect(await backend.get('/missing.js')).toEqual(refusal(404, 'notFound'));
});

test('closing finishes the request under way, and does not wait on its idle connection', async () => {
  let closed;
  async function reading() {
    closed = backend.close();
    await new Promise((resolve) => setTimeout(resolve, 100));
    return fixedWriter.reading();
  }
  const backend = await testBackend({}, { writer: { reading } });
  expect((await backend.post('/readings', readingRequest())).status).toBe(200);
  await closed;
});

test('docs/openapi.json is current: run `npm run generate:openapi`', async () => {
  expect(document).toEqual(JSON.parse(JSON.stringify(await describeApi())));
});
