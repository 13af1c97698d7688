import { WRITTEN } from '@test/standIn';
import { eventText, fixedFetch, jsonResponse, openStream } from '@test/streams';
import { TextDecoder as PhoneDecoder } from 'expo/src/winter/TextDecoder';
import fc from 'fast-check';

import { request } from './backend';
import { textCalls } from './texts';

const reply = WRITTEN['/readings'];
const card = { ...reply.aspects[0], plain: '你扛得住事。\n𠮷 is four bytes.' };

let cards;
function read(...responses) {
  cards = [];
  global.fetch = jest.fn(fixedFetch);
  for (const response of responses) fetch.mockResolvedValueOnce(response);
  return textCalls(request, new AbortController().signal, (one) => cards.push(one)).reading({});
}

beforeAll(() => void (global.TextDecoder = PhoneDecoder));

test('a stream reads the same with the phone’s decoder wherever its bytes are cut', async () => {
  const bytes = Buffer.from(eventText('card', card) + eventText('done', reply));

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 40 }), async (size) => {
      const stream = openStream();
      for (let at = 0; at < bytes.length; at += size) stream.write(bytes.subarray(at, at + size));
      stream.close();

      expect(await read(stream.response)).toEqual(reply);
      expect(cards).toEqual([card]);
    }),
    { numRuns: 15, examples: [[1]] },
  );
});

test.each([
  ['ends early', (stream) => stream.close(), { kind: 'network' }],
  ['is cut off', (stream) => stream.fail(), { kind: 'network' }],
  [
    'is refused',
    (stream) => [stream.emit('refusal', { code: 'modelFailed' }), stream.close()],
    { code: 'modelFailed' },
  ],
])('a stream that %s fails, and is not asked for again', async (_, end, failure) => {
  const stream = openStream();
  stream.emit('card', card);
  end(stream);

  await expect(read(stream.response)).rejects.toMatchObject(failure);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a malformed card is not shown, and a malformed whole is asked for once more', async () => {
  const stream = openStream();
  stream.emit('card', { key: 'overview' });
  stream.emit('done', { ...reply, aspects: [] });
  stream.close();

  expect(await read(stream.response)).toEqual(reply);
  expect(cards).toEqual([]);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('busy carries how long to wait', async () => {
  const busy = jsonResponse({ code: 'busy' }, 503, { 'Retry-After': '20' });
  await expect(read(busy)).rejects.toMatchObject({ code: 'busy', waitSeconds: 20 });
});
