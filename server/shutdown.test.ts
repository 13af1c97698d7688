import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import { cleanUp, scratchFolder } from '@test/backend';
import { spawnBackend } from '@test/backendProcess';

const HALF_A_POST = [
  'POST /receipts HTTP/1.1',
  'host: localhost',
  `x-device-id: ${randomUUID()}`,
  'content-type: application/json',
  'content-length: 100',
  '',
  '{',
].join('\r\n');

test('SIGTERM ends the backend while connections stay silent, or stop in mid-request', async () => {
  // The last resort, which cuts every connection, then lies beyond this test's own limit.
  const backend = await spawnBackend({ DATA_DIR: scratchFolder(), MODEL_SECONDS: '600' });
  cleanUp(() => backend.stop('SIGKILL'));
  const { hostname, port } = new URL(backend.url);
  for (const sent of ['', 'GET /hea', HALF_A_POST]) {
    const socket = connect(Number(port), hostname).on('error', () => undefined);
    cleanUp(() => socket.destroy());
    await once(socket, 'connect');
    socket.write(sent);
  }
  expect((await fetch(`${backend.url}/health`)).status).toBe(200);

  expect(await backend.stop()).toBe(0);
});
