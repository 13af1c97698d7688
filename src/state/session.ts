import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { BackendError, request } from '@/services/backend';
import { type Billing, billing } from '@/services/billing';
import { isOnline } from '@/services/network';
import type { Target } from '@/types/contract';

import { type Database, useDatabase } from './database';

/** One run of the app: its data, and its doors to the outside. Work begun in it outlives screens. */
export interface Session {
  db: Database;
  queryClient: QueryClient;
  request: typeof request;
  billing: Billing;
  isOnline: () => Promise<boolean>;
  now: () => number;
  /** The targets whose text is being written, by id. Each holds a free slot if it needs one. */
  writing: Map<string, Target>;
}

const sessions = new WeakMap<Database, Session>();

export function deviceSession(db: Database, queryClient: QueryClient): Session {
  const session = sessions.get(db) ?? {
    db,
    queryClient,
    request,
    billing,
    isOnline,
    now: () => Date.now(),
    writing: new Map(),
  };
  sessions.set(db, session);
  return session;
}

export function useSession(): Session {
  return deviceSession(useDatabase(), useQueryClient());
}

export function timestamp({ now }: Session): string {
  return new Date(now()).toISOString();
}

export async function requireConnection(session: Session): Promise<void> {
  if (!(await session.isOnline())) throw new BackendError('offline');
}
