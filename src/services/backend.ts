import type { z } from 'zod';

import { buildSettings, limits } from '@/config';
import { DEVICE_HEADER, type RefusalCode, refusalSchema } from '@/types/contract';
import { parseJson } from '@/types/json';

import { deviceId } from './ids';

export class BackendError extends Error {
  constructor(
    readonly kind: 'offline' | 'network' | 'timeout' | 'refused' | 'malformed',
    /** The backend's own code, where it refused with one. */
    readonly code?: RefusalCode,
  ) {
    super(code ?? kind);
    this.name = 'BackendError';
  }
}

interface RequestOptions {
  /** Makes the request a POST. */
  body?: unknown;
  timeoutMs?: number;
  /** Ends the request early, as a timeout. */
  signal?: AbortSignal;
}

export function backendUrl(path: string): string {
  return buildSettings.apiUrl.replace(/\/+$/, '') + path;
}

/** Asks the backend, and returns only a reply that fits `schema`. */
export async function request<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  { body, timeoutMs = limits.requestMs, signal }: RequestOptions = {},
): Promise<Reply> {
  const post = body !== undefined && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', [DEVICE_HEADER]: await deviceId() },
    body: JSON.stringify(body),
  };
  const deadline = new AbortController();
  const stop = (): void => deadline.abort();
  const timer = setTimeout(stop, timeoutMs);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    const response = await fetch(backendUrl(path), { ...post, signal: deadline.signal });
    const reply = parseJson(await response.text());
    if (!response.ok) throw new BackendError('refused', refusalSchema.safeParse(reply).data?.code);
    const checked = schema.safeParse(reply);
    if (!checked.success) throw new BackendError('malformed');
    return checked.data;
  } catch (error) {
    if (error instanceof BackendError) throw error;
    throw new BackendError(deadline.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}
