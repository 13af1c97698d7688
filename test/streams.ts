/** A `fetch` for tests of the app that answers as the backend does, in streams when asked to. */
import { ReadableStream } from 'node:stream/web';

import { FIXED, WRITTEN } from './standIn';

export const eventText = (event, data) => `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;

export const jsonResponse = (body, status = 200, headers = {}) => ({
  ok: status === 200,
  headers: new Map(Object.entries(headers)),
  text: async () => JSON.stringify(body),
});

/** A response whose body the test writes. */
export function openStream() {
  let controller;
  const body = new ReadableStream({ start: (given) => void (controller = given) });
  const write = (bytes) => controller.enqueue(Uint8Array.from(bytes));
  return {
    response: { ok: true, body },
    write,
    emit: (event, data) => write(Buffer.from(eventText(event, data))),
    close: () => controller.close(),
    fail: () => controller.error(new Error('connection lost')),
  };
}

export async function fixedFetch(url, { headers }) {
  if (headers?.Accept !== 'text/event-stream') return jsonResponse(FIXED[url] ?? []);
  const stream = openStream();
  stream.emit('done', WRITTEN[url]);
  stream.close();
  return stream.response;
}
