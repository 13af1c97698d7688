/** A request for text that accepts this type is answered with server-sent events. */
export const EVENT_STREAM = 'text/event-stream';

/**
 * Any number of `card`s in any order, then one `done` with the whole reply, or one `refusal`.
 * A stream that ends with neither has failed. Each event's data is JSON.
 */
export type StreamEvent = 'card' | 'done' | 'refusal';
