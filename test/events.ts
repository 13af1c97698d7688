import { EventSourceParserStream } from 'eventsource-parser/stream';

import { EVENT_STREAM } from '../src/types/contract';
import { send } from './requests';

export function askForStream(url: string, body: unknown, headers = {}, signal?: AbortSignal) {
  return send(url, body, { accept: EVENT_STREAM, ...headers }, signal);
}

export async function* eventsOf({ body }: Response) {
  const reader = body!
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    yield { event: next.value.event, data: JSON.parse(next.value.data) };
  }
}

export async function remaining<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const all = [];
  for await (const item of items) all.push(item);
  return all;
}
