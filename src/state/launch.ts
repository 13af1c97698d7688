import type { QueryClient } from '@tanstack/react-query';

import { deviceStorage } from '@/services/storage';

import { createQueryClient, type Database, ONLY, openDatabase, recordQuery } from './database';
import { deviceSession } from './session';
import { watchOrders } from './purchases/purchases';
import { entitlementsTable, settingsTable } from './tables';

export interface AppState {
  db: Database;
  queryClient: QueryClient;
}

/** Opens the stored data, and reads what the first frame needs. */
export async function launch(): Promise<AppState> {
  const db = await openDatabase(deviceStorage);
  const queryClient = createQueryClient(db);
  await Promise.all([
    queryClient.fetchQuery(recordQuery(db, settingsTable, ONLY)),
    queryClient.fetchQuery(recordQuery(db, entitlementsTable, ONLY)),
  ]);
  watchOrders(deviceSession(db, queryClient));
  return { db, queryClient };
}
